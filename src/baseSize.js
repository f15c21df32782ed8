// The smallest round face, in dp. Styles are written for it, and react-native-size-matters scales them up.
export const SIZE_MATTERS_BASE_WIDTH = 192;

export const SIZE_MATTERS_BASE_HEIGHT = 192;
