import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {storedSnippet} from './support/snippets.js';
import {eventually, watchesForTests} from './support/watch.js';

const open = watchesForTests();

test('the editor names each fault at its field, and stores a trimmed snippet', async () => {
    const watch = await open({stored: {snippets: [storedSnippet('List', 'ls')]}});

    await watch.tap('Snippets');
    await watch.tap('Add');
    await watch.fill('Name', ' lIST ');
    await watch.fill('Command', 'echo one\necho two');
    await watch.tap('Save');
    await watch.see('Another snippet has this name');
    await watch.see('Remove line breaks and tabs; join commands with ;');
    await watch.fill('Name', 'two');
    await watch.fill('Command', '  echo two\n');
    await watch.tap('Save');
    await watch.control('Insert two, echo two').waitFor();

    expect(watch.stored('snippets')[1]).toMatchObject({name: 'two', command: 'echo two', autoRun: false});
});

test('a snippet is edited and deleted, and unsaved text is not lost without a question', async () => {
    const watch = await open({stored: {snippets: [storedSnippet('list', 'ls')]}});

    await watch.tap('Snippets');
    await watch.tap('Edit list');
    await watch.fill('Command', 'ls -l');
    await watch.press('Back');
    await watch.tap('Keep editing');
    await watch.press('New');
    await watch.tap('Keep editing');

    expect(await watch.panel('tile-summary')).toBe('0 running');

    await watch.tap('Save');
    await watch.tap('Edit list');
    await watch.fill('Command', 'rm');
    await watch.press('Back');
    await watch.tap('Discard');
    await watch.control('Insert list, ls -l').waitFor();
    await watch.tap('Edit list');
    await watch.tap('Delete');
    await watch.see('Delete list?');
    await watch.tap('Delete');
    await watch.see('Save commands you use often');

    expect(watch.stored('snippets')).toEqual([]);
});

test('with no session, a snippet of 1,000 characters starts one and is typed whole, but not run', async () => {
    const body = `"it's" 😀 $HOME \\ `.repeat(50);
    const quoted = `printf %s '${body.replaceAll("'", '')}`;
    const command = `${quoted}${'x'.repeat(1000 - Array.from(quoted).length - 7)}' > out`;
    const watch = await open({stored: {snippets: [storedSnippet('long', command)]}});

    await watch.tap('Snippets');
    await watch.tap(/^Insert long/);
    await watch.shows(/o\n?u\n?t$/);

    expect(readdirSync(path.join(watch.files, 'home'))).not.toContain('out');

    await watch.page.keyboard.press('Enter');
    await eventually(() => expect(watch.readHome('out')).toBe(command.slice(11, -7)));
});

test('500 snippets survive a restart, and the last can be reached and run', async () => {
    const snippets = Array.from({length: 499}, (_, index) => storedSnippet(`s${index}`, `echo ${index}`));
    const watch = await open({stored: {snippets}});

    await watch.tap('Snippets');
    await watch.tap('Add');
    await watch.fill('Name', 'last');
    await watch.fill('Command', 'echo the end');
    await watch.tap('Auto-run');
    await watch.tap('Save');
    await watch.control('Add').waitFor();
    await watch.killAndReopen();
    await watch.tap('Snippets');

    await eventually(async () => {
        await watch.crown(4000);

        expect(await watch.control(/^Run last/).count()).toBe(1);
    }, 90000);

    await watch.tap(/^Run last/);
    await watch.shows('the end');

    expect(watch.stored('snippets')).toHaveLength(500);
}, 150000);

test('unreadable snippets are set aside, with a message', async () => {
    const watch = await open({stored: {snippets: '[{"name": "cut sho'}});

    await watch.tap('Snippets');
    await watch.see('Unreadable snippets were set aside');

    const aside = readdirSync(watch.storage).find((name) => name.startsWith('snippets.unreadable.'));

    expect(readFileSync(path.join(watch.storage, aside), 'utf8')).toBe('[{"name": "cut sho');
});
