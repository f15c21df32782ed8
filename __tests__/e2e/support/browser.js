import {chromium} from 'playwright-core';
import {findProgram} from '../../../scripts/system.js';

const FLAGS = ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync', '--enable-unsafe-swiftshader'];

export const launchBrowser = () => chromium.launch({executablePath: process.env.CHROMIUM ?? findProgram('chromium'), args: FLAGS});
