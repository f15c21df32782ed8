import {snippetForm} from '../../src/lib/snippets.js';
import {draftFromSpeech} from '../../src/lib/text.js';

test.each([
    ['Git status.', 'git status'],
    [' Échec. ', 'échec'],
    ['PATH', 'PATH'],
    ['Cd ..', 'cd ..'],
    ['Git add .', 'git add .'],
    ['Echo “Hi”\nthere.', 'echo "Hi" there'],
])('the transcript %j is drafted as %j', (transcript, draft) => {
    expect(draftFromSpeech(transcript)).toBe(draft);
});

describe('a snippet', () => {
    const check = (fields) => snippetForm([{name: 'Café'}]).safeParse({name: 'n', command: 'c', autoRun: false, ...fields});

    test.each([
        [{name: ' '}, 'Enter a name'],
        [{name: 'x'.repeat(41)}, 'Use at most 40 characters'],
        [{name: 'CAFE\u0301 '}, 'Another snippet has this name'],
        [{command: '\n'}, 'Enter a command'],
        [{command: 'x'.repeat(1001)}, 'Use at most 1,000 characters'],
        [{command: 'a\r\nb'}, 'Remove line breaks and tabs; join commands with ;'],
        [{command: 'a\x0f'}, 'Remove line breaks and tabs; join commands with ;'],
    ])('is refused: %#', (fields, message) => {
        expect(check(fields).error.issues.map((issue) => issue.message)).toEqual([message]);
    });

    test('may be 40 and 1,000 emoji long', () => {
        expect(check({name: '😀'.repeat(40), command: '😀'.repeat(1000)}).success).toBe(true);
    });

    test('is trimmed, with its punctuation as a shell needs it', () => {
        expect(check({command: '\ufeff echo ‘a’\u00a0—help\r\n'}).data.command).toBe("echo 'a' --help");
    });
});
