import React, {useEffect, useRef, useState} from 'react';
import {Keyboard, TextInput} from 'react-native';
import {moderateScale} from 'react-native-size-matters/extend';
import {useTheme} from '../../hooks/useTheme.js';
import {FieldMirror} from '../../lib/sessions/FieldMirror.js';
import {LITERAL_INPUT} from '../Field/literalInput.js';

/**
 * React Native also reports a Backspace when a keyboard clears an empty field before handing over its text.
 * So one on an empty field counts only if no text follows within this many ms.
 */
const BACKSPACE_DOUBT = 60;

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
    const [masked, setMasked] = useState(false);
    const waiting = useRef(new Set());

    // A prompt can end without Enter, and what was typed at it must not be shown then.
    if (secret && !masked) {
        setMasked(true);
    }

    const onBackspace = () => {
        const keys = mirror.backspace();

        if (keys.length > 0) {
            const timer = setTimeout(() => waiting.current.delete(timer) && onKeys(keys), BACKSPACE_DOUBT);

            waiting.current.add(timer);
        }
    };

    const send = (keys) => {
        waiting.current.clear();
        onKeys(keys);
    };

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', onClose);

        return () => subscription.remove();
    }, [onClose]);

    // React keeps the last field's state for a while, and it may be a password.
    useEffect(() => () => mirror.forget(), [mirror]);

    return (
        secret !== null && (
            <TextInput
                {...LITERAL_INPUT}
                autoFocus
                aria-label="Terminal input"
                secureTextEntry={masked}
                returnKeyType="send"
                allowFontScaling={false}
                cursorColor={colors.accent}
                style={[styles.typingField, {fontSize: moderateScale(10)}]}
                onChangeText={(text) => send(mirror.change(text))}
                onKeyPress={({nativeEvent}) => nativeEvent.key === 'Backspace' && onBackspace()}
                onSubmitEditing={() => send(['Enter'])}
                onBlur={onClose}
            />
        )
    );
};
