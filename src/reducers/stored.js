import {createAsyncThunk} from '@reduxjs/toolkit';
import {showNotice} from './notices.js';

/** A thunk that fulfils with what a StoredValue holds, and tells the user if that was not all. */
export const createLoadThunk = (stored, options) =>
    createAsyncThunk(
        `${stored.key}/load`,
        async (_, {dispatch}) => {
            const {value, problem} = await stored.load();

            if (problem !== null) {
                dispatch(showNotice(problem));
            }

            return value;
        },
        options,
    );

/** Saves a change that has already taken effect, and tells the user if it will not last. */
export const saveOrTell = (stored, value) => (dispatch) => stored.save(value).catch((error) => dispatch(showNotice(error.message)));
