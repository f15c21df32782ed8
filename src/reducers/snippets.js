import {createAsyncThunk, createSlice, isAnyOf, nanoid} from '@reduxjs/toolkit';
import {reviveSnippet} from '../lib/snippets.js';
import {listOf, StoredValue} from '../lib/StoredValue.js';
import {createLoadThunk} from './stored.js';

// Wrapped, so that zod loads with the first snippet and not at launch.
const stored = new StoredValue(
    'snippets',
    listOf((item) => reviveSnippet(item)),
);

export const loadSnippets = createLoadThunk(stored, {condition: (_, {getState}) => getState().snippets.items === null || !stored.loaded});

/** The list changes only once it is stored, so a failed save leaves both as they were. */
const createEditThunk = (type, edit) =>
    createAsyncThunk(type, async (argument, {getState}) => {
        const items = edit(getState().snippets.items, argument);

        await stored.save(items);

        return items;
    });

export const saveSnippet = createEditThunk('snippets/save', (items, {id, name, command, autoRun}) => {
    const fields = {name, command, autoRun, updatedAt: new Date().toISOString()};

    return id === undefined
        ? [...items, {id: nanoid(), ...fields, createdAt: fields.updatedAt}]
        : items.map((item) => (item.id === id ? {...item, ...fields} : item));
});

export const deleteSnippet = createEditThunk('snippets/delete', (items, id) => items.filter((item) => item.id !== id));

/** `items` is null until it is loaded. */
const snippetsSlice = createSlice({
    name: 'snippets',
    initialState: {items: null},
    extraReducers: (builder) =>
        builder.addMatcher(isAnyOf(loadSnippets.fulfilled, saveSnippet.fulfilled, deleteSnippet.fulfilled), (state, {payload}) => ({items: payload})),
});

export default snippetsSlice.reducer;
