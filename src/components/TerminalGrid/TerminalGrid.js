import React, {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkiaPictureView} from '@shopify/react-native-skia';
import {useSelector} from 'react-redux';
import {batched} from '../../lib/pacing.js';
import {showPicture} from '../../lib/platform/canvas';
import {DENSITY, FACE} from '../../lib/platform/display.js';
import {selectGrid} from '../../reducers/selectors.js';
import {createFrameLoop} from './frameLoop.js';
import {FramePainter} from './FramePainter.js';
import {loadTypefaces} from './typefaces.js';

const LABEL_DELAY = 100;

const visibleText = (emulator) =>
    Array.from({length: emulator.rows}, (_, y) => emulator.rowText(y))
        .join('\n')
        .trimEnd();

/** Where the grid sits on the face, in whole dp. */
export const gridBox = ({cols, rows, cellWidth, cellHeight}) => {
    const [width, height] = [cols * cellWidth, rows * cellHeight].map(Math.ceil);

    return {position: 'absolute', left: Math.round((FACE - width) / 2), top: Math.round((FACE - height) / 2), width, height};
};

/** The visible text, for a screen reader. It trails the drawing, and is all of the output that React ever sees. */
const GridLabel = ({shell, active, onActivate}) => {
    const [text, setText] = useState('');

    useEffect(() => {
        if (!active) {
            return undefined;
        }

        const update = batched(() => setText(visibleText(shell.emulator)), LABEL_DELAY);
        const unsubscribe = shell.subscribe(update);

        update();

        return () => {
            unsubscribe();
            update.cancel();
        };
    }, [shell, active]);

    return <View accessible role="log" testID="terminal-grid" aria-label={text} onAccessibilityTap={onActivate} style={StyleSheet.absoluteFill} />;
};

/** Draws a shell while `active`. `slot` is FramePainter's, with its top measured from the top of the face. */
export const TerminalGrid = ({shell, active, slot, showCursor, onActivate}) => {
    const grid = useSelector(selectGrid);
    const box = gridBox(grid);
    const [typefaces, setTypefaces] = useState(null);
    const view = useRef(null);
    const shown = useRef(null);
    const loop = useRef(null);

    const draw = useEffectEvent((painter) => {
        const picture = painter.paint({slot: slot && {...slot, top: slot.top - box.top}, showCursor});

        if (picture !== null) {
            showPicture(view.current, picture);
            shown.current?.dispose();
            shown.current = picture;
        }
    });

    useEffect(() => {
        loadTypefaces().then(setTypefaces);

        return () => shown.current?.dispose();
    }, []);

    useEffect(() => {
        if (!active || typefaces === null) {
            return undefined;
        }

        const {request, stop} = createFrameLoop(shell.emulator, () => view.current && draw(painter));
        const painter = new FramePainter(shell.emulator, {typefaces, grid, density: DENSITY, onStale: request});
        const unsubscribe = shell.subscribe(request);

        loop.current = request;
        request();

        return () => {
            unsubscribe();
            stop();
            painter.dispose();
        };
    }, [shell, active, typefaces, grid]);

    useEffect(() => loop.current?.(), [slot, showCursor]);

    return (
        <View style={box}>
            <SkiaPictureView ref={view} pointerEvents="none" style={StyleSheet.absoluteFill} />
            <GridLabel shell={shell} active={active} onActivate={onActivate} />
        </View>
    );
};
