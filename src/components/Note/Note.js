import React from 'react';
import {Text} from 'react-native';
import {useTheme} from '../../hooks/useTheme.js';

/** A centred paragraph. `tone` is a colour role: text, muted, good, warning or danger. */
export const Note = ({text, tone = 'text'}) => {
    const {colors, styles} = useTheme();

    return (
        <Text role={tone === 'danger' ? 'alert' : undefined} style={[tone === 'text' ? styles.text : styles.caption, styles.note, {color: colors[tone]}]}>
            {text}
        </Text>
    );
};
