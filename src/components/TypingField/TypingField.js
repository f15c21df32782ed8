import React, {useEffect, useState} from 'react';
import {Keyboard, TextInput} from 'react-native';
import {moderateScale} from 'react-native-size-matters/extend';
import {useTheme} from '../../hooks/useTheme.js';
import {FieldMirror} from '../../lib/sessions/FieldMirror.js';
import {LITERAL_INPUT} from '../Field/literalInput.js';

/** Whether the shell is at a password prompt; null until that is known. Any output may be a new prompt. */
const useReadsSecret = (shell) => {
    const [secret, setSecret] = useState(null);

    useEffect(() => {
        const check = () => shell.readsSecret().then(setSecret);

        check();

        return shell.subscribe(check);
    }, [shell]);

    return secret;
};

/**
 * Opens the system keyboard, and passes on what is typed as key names.
 * The field is never cleared or set, which would upset a keyboard in mid-word: it is unmounted, and its text goes with it.
 */
export const TypingField = ({shell, onKeys, onClose}) => {
    const {colors, styles} = useTheme();
    const [mirror] = useState(() => new FieldMirror());
    const secret = useReadsSecret(shell);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', onClose);

        return () => subscription.remove();
    }, [onClose]);

    return (
        secret !== null && (
            <TextInput
                {...LITERAL_INPUT}
                autoFocus
                aria-label="Terminal input"
                secureTextEntry={secret}
                returnKeyType="send"
                allowFontScaling={false}
                cursorColor={colors.accent}
                style={[styles.typingField, {fontSize: moderateScale(10)}]}
                onChangeText={(text) => onKeys(mirror.change(text))}
                onKeyPress={({nativeEvent}) => nativeEvent.key === 'Backspace' && onKeys(mirror.backspace())}
                onSubmitEditing={() => onKeys(['Enter'])}
                onBlur={onClose}
            />
        )
    );
};
