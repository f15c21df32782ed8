import React, {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {MAX_TITLE} from '../../lib/sessions/records.js';
import {asOneLine, countCharacters} from '../../lib/text.js';
import {selectSession} from '../../reducers/selectors.js';
import {sessionEvents} from '../../reducers/sessionList.js';
import {ActionButton} from '../ActionButton/ActionButton.js';
import {CurvedList} from '../CurvedList/CurvedList.js';
import {Field} from '../Field/Field.js';
import {SectionTitle} from '../SectionTitle/SectionTitle.js';

export const RenameScreen = ({navigation, route}) => {
    const dispatch = useDispatch();
    const {id} = route.params;
    const [text, setText] = useState(useSelector((state) => selectSession(state, id).title));
    const [error, setError] = useState(null);

    const save = () => {
        const title = asOneLine(text).trim();

        if (title === '' || countCharacters(title) > MAX_TITLE) {
            setError(`Use 1 to ${MAX_TITLE} characters`);
        } else {
            dispatch(sessionEvents.renamed({id, title}));
            navigation.popToTop();
        }
    };

    return (
        <CurvedList>
            <SectionTitle text="Rename" />
            <Field label="Title" defaultValue={text} error={error} selectTextOnFocus onChangeText={setText} onSubmitEditing={save} />
            <ActionButton kind="primary" label="Save" onPress={save} />
        </CurvedList>
    );
};
