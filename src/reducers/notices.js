import {createSlice} from '@reduxjs/toolkit';

const MAX_WAITING = 5;

/** Short messages waiting to be shown as toasts, oldest first. */
const noticesSlice = createSlice({
    name: 'notices',
    initialState: [],
    reducers: {
        showNotice: (state, {payload}) => (state.includes(payload) ? state : [...state, payload].slice(-MAX_WAITING)),
        dismissNotice: (state, {payload}) => state.filter((text) => text !== payload),
    },
});

export const {showNotice, dismissNotice} = noticesSlice.actions;

export default noticesSlice.reducer;
