import React, {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {useSnippets} from '../../hooks/useSnippets.js';
import {typeIntoSession} from '../../reducers/sessions.js';
import {ActionButton} from '../ActionButton/ActionButton.js';
import {CurvedList} from '../CurvedList/CurvedList.js';
import {Note} from '../Note/Note.js';
import {SectionTitle} from '../SectionTitle/SectionTitle.js';
import {SnippetRow} from '../SnippetRow/SnippetRow.js';

/** The list, and with a `sessionId` the picker of that terminal. */
export const SnippetsScreen = ({navigation, route}) => {
    const dispatch = useDispatch();
    const snippets = useSnippets();
    const sessionId = route.params?.sessionId;
    const edit = useCallback((snippet) => navigation.navigate('SnippetEditor', {snippet}), [navigation]);

    const use = useCallback(
        ({command, autoRun}) => {
            // The screen loses focus with the first tap, so a second cannot run the command again.
            const id = navigation.isFocused() ? dispatch(typeIntoSession({id: sessionId, text: command, run: autoRun})) : null;

            if (id !== null) {
                navigation.popTo('Terminal', {id});
            }
        },
        [sessionId, navigation, dispatch],
    );

    const empty = snippets?.length === 0;
    const add = snippets !== null && <ActionButton kind={empty ? 'primary' : 'plain'} label="Add" icon="plus" onPress={() => edit(undefined)} />;

    // A picker leads with the snippets; the list leads with Add, which would be far down a long one.
    return (
        <CurvedList>
            <SectionTitle text="Snippets" />
            {empty && <Note text="Save commands you use often" />}
            {sessionId === undefined && add}
            {snippets?.map((snippet) => (
                <SnippetRow key={snippet.id} snippet={snippet} onUse={use} onEdit={edit} />
            ))}
            {sessionId !== undefined && add}
        </CurvedList>
    );
};
