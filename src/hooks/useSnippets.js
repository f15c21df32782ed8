import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {loadSnippets} from '../reducers/snippets.js';

/** The saved snippets, or null while they load. */
export const useSnippets = () => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(loadSnippets());
    }, [dispatch]);

    return useSelector((state) => state.snippets.items);
};
