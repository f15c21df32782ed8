import React, {useEffect, useRef, useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove} from '@react-navigation/native';
import {Controller, useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {snippetForm} from '../../lib/snippets.js';
import {showNotice} from '../../reducers/notices.js';
import {deleteSnippet, saveSnippet} from '../../reducers/snippets.js';
import {ActionButton} from '../ActionButton/ActionButton.js';
import {Confirmation} from '../Confirmation/Confirmation.js';
import {CurvedList} from '../CurvedList/CurvedList.js';
import {Field} from '../Field/Field.js';
import {SectionTitle} from '../SectionTitle/SectionTitle.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';

const BLANK = {name: '', command: '', autoRun: false};

const FormField = ({control, name, ...rest}) => (
    <Controller
        control={control}
        name={name}
        render={({field, fieldState}) => <Field {...rest} value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} />}
    />
);

export const SnippetEditorScreen = ({navigation, route}) => {
    const dispatch = useDispatch();
    const {id, name, command, autoRun} = route.params.snippet ?? BLANK;
    const snippets = useSelector((state) => state.snippets.items);
    const resolver = zodResolver(snippetForm(snippets.filter((snippet) => snippet.id !== id)));
    const {control, handleSubmit, formState} = useForm({resolver, defaultValues: {name, command, autoRun}});
    const list = useRef(null);
    const [question, setQuestion] = useState(null);
    const [stored, setStored] = useState(false);

    const store = (action) =>
        dispatch(action)
            .unwrap()
            .then(
                () => setStored(true),
                (error) => dispatch(showNotice(error.message)),
            );

    const save = (event) =>
        handleSubmit(
            (values) => store(saveSnippet({id, ...values})),
            (errors) => list.current.centerRow(errors.name ? 1 : 2),
        )(event);

    const askToDelete = () => setQuestion({title: 'Delete', text: `Delete ${name}?`, confirmLabel: 'Delete', onConfirm: () => store(deleteSnippet(id))});

    usePreventRemove(formState.isDirty && !stored, ({data}) =>
        setQuestion({
            title: 'Not saved',
            text: 'Discard your changes?',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            onConfirm: () => navigation.dispatch(data.action),
        }),
    );

    useEffect(() => {
        if (stored) {
            navigation.goBack();
        }
    }, [stored, navigation]);

    if (question !== null) {
        return <Confirmation {...question} onCancel={() => setQuestion(null)} />;
    }

    return (
        <CurvedList ref={list}>
            <SectionTitle text="Snippet" />
            <FormField control={control} name="name" label="Name" />
            <FormField control={control} name="command" label="Command" code />
            <Controller control={control} name="autoRun" render={({field}) => <SwitchRow label="Auto-run" value={field.value} onChange={field.onChange} />} />
            <ActionButton kind="primary" label="Save" disabled={formState.isSubmitting || stored} onPress={save} />
            {id !== undefined && <ActionButton kind="danger" label="Delete" icon="trash" onPress={askToDelete} />}
        </CurvedList>
    );
};
