/** Hands a picture to a SkiaPictureView the way its own `picture` prop does, but without a React render. */
export const showPicture = (view, picture) => global.SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);

/** Skia falls back to Android's fonts by itself, so there is never one to fetch. */
export const fetchFallbackFont = async () => null;
