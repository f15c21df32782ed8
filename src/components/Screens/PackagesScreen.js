import React, {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {searchPackages} from '../../lib/packages/index.js';
import {installPackage, selectCatalog, selectEntries, refreshIndex, watchIndex} from '../../reducers/packages.js';
import {ActionButton} from '../ActionButton/ActionButton.js';
import {CurvedList} from '../CurvedList/CurvedList.js';
import {Field} from '../Field/Field.js';
import {IndexStatus} from '../IndexStatus/IndexStatus.js';
import {Note} from '../Note/Note.js';
import {PackageRow} from '../PackageRow/PackageRow.js';
import {SectionTitle} from '../SectionTitle/SectionTitle.js';
import {TabRow} from '../TabRow/TabRow.js';

const TABS = ['Installed', 'Available'];

export const PackagesScreen = ({navigation}) => {
    const dispatch = useDispatch();
    const entries = useSelector(selectEntries);
    const {fetchedAt, refreshing, unusable} = useSelector(selectCatalog);
    const installed = entries.filter(({record}) => record);
    const [tab, setTab] = useState(installed.length > 0 ? 'Installed' : 'Available');
    const [query, setQuery] = useState('');
    const onWatch = tab === 'Installed';
    const shown = onWatch ? installed : searchPackages(entries, query);

    useEffect(() => dispatch(watchIndex()), [dispatch]);

    const install = (name) => {
        dispatch(installPackage(name));
        navigation.navigate('PackageDetail', {name});
    };

    return (
        <CurvedList>
            <SectionTitle text="Packages" />
            <TabRow labels={TABS} selected={tab} onSelect={setTab} />
            <IndexStatus />
            {!onWatch && fetchedAt && <Field label="Search" defaultValue={query} maxLength={100} returnKeyType="search" onChangeText={setQuery} />}
            {onWatch && shown.length === 0 && <Note text="Nothing installed yet. Look under Available" />}
            {!onWatch && fetchedAt && shown.length === 0 && <Note text={query.trim() ? 'No package matches' : 'No packages for this watch'} />}
            {shown.map((entry) => (
                <PackageRow
                    key={entry.name}
                    entry={entry}
                    onWatch={onWatch}
                    onOpen={() => navigation.navigate('PackageDetail', {name: entry.name})}
                    onInstall={() => install(entry.name)}
                    onRemove={() => navigation.navigate('PackageDetail', {name: entry.name, removing: true})}
                />
            ))}
            {!unusable && <ActionButton label="Refresh index" icon="arrows-rotate" disabled={refreshing} onPress={() => dispatch(refreshIndex())} />}
        </CurvedList>
    );
};
