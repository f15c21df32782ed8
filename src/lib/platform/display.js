import {Dimensions, PixelRatio} from 'react-native';

const {width, height} = Dimensions.get('window');

/** The diameter of the face, in dp. */
export const FACE = Math.min(width, height);

/** Pixels per dp. */
export const DENSITY = PixelRatio.get();
