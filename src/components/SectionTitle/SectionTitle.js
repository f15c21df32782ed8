import React from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme.js';

export const SectionTitle = ({text}) => {
    const {styles} = useTheme();

    return (
        <View style={styles.titleBand}>
            <Text role="heading" style={styles.title} numberOfLines={2}>
                {text}
            </Text>
        </View>
    );
};
