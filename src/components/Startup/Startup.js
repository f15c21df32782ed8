import React, {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useTheme} from '../../hooks/useTheme.js';
import {selectEnvironment} from '../../reducers/packages.js';
import {Glyph} from '../Glyph/Glyph.js';
import {Note} from '../Note/Note.js';
import {ProgressBar} from '../ProgressBar/ProgressBar.js';

/** Holds back its children until the stored sessions are read and the environment is unpacked, or has failed to. */
export const Startup = ({children}) => {
    const {colors, styles} = useTheme();
    const {status, progress} = useSelector(selectEnvironment);
    const loaded = useSelector((state) => state.sessions.items !== null);
    const [done, setDone] = useState(false);

    // A reset unpacks again later, behind a screen of its own.
    if (!done && loaded && (status === 'ready' || status === 'failed')) {
        setDone(true);
    }

    if (done) {
        return children;
    }

    return (
        <View style={[styles.face, styles.centered]}>
            <Glyph name="terminal" color={colors.accent} size={32} />
            {status === 'unpacking' && (
                <>
                    <Note text="Unpacking the shell" />
                    <ProgressBar label="Unpacking the shell" fraction={progress} />
                </>
            )}
        </View>
    );
};
