// A browser has no system font scale, so it is applied to style sheets. Text that opts out of scaling sets its size inline.
import {StyleSheet} from 'react-native';
import {controls} from '../../src/lib/platform/native.web.js';

const {create} = StyleSheet;

const scaled = (style) => (typeof style.fontSize === 'number' ? {...style, fontSize: style.fontSize * controls.fontScale} : style);

StyleSheet.create = (sheet) => create(Object.fromEntries(Object.entries(sheet).map(([name, style]) => [name, scaled(style)])));
