import {createSlice} from '@reduxjs/toolkit';

/** `showing` is false while the app is hidden, or the screen is off or dimmed. */
const presenceSlice = createSlice({
    name: 'presence',
    initialState: {showing: true},
    reducers: {
        showingChanged: (state, {payload}) => {
            state.showing = payload;
        },
    },
});

export const {showingChanged} = presenceSlice.actions;

export default presenceSlice.reducer;
