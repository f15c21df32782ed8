import React from 'react';
import {useSelector} from 'react-redux';
import {selectCatalog} from '../../reducers/packages.js';
import {Note} from '../Note/Note.js';

const formatMoment = (iso) => new Date(iso).toLocaleString(undefined, {month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit'});

/** When the index was last refreshed, or why it could not be. */
export const IndexStatus = () => {
    const {fetchedAt, refreshing, problem, unusable} = useSelector(selectCatalog);

    if (unusable) {
        return <Note tone="warning" text={unusable} />;
    }

    if (problem) {
        return (
            <>
                <Note tone="warning" text={fetchedAt ? `Offline – cached index from ${formatMoment(fetchedAt)}` : 'No index yet'} />
                <Note tone="muted" text={refreshing ? 'Refreshing…' : problem} />
            </>
        );
    }

    return <Note tone="muted" text={refreshing || !fetchedAt ? 'Refreshing…' : `Refreshed ${formatMoment(fetchedAt)}`} />;
};
