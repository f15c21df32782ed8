import React from 'react';
import {FontAwesome6} from '@react-native-vector-icons/fontawesome6/static';
import {moderateScale} from 'react-native-size-matters/extend';

/** A Font Awesome icon. It only decorates: the control around it carries the label. */
export const Glyph = ({name, color, size = 14}) => <FontAwesome6 aria-hidden iconStyle="solid" name={name} color={color} size={moderateScale(size)} />;
