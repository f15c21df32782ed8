// Gathers the handlers into the tables that the parser takes. docs/sequences.md lists them all.
import {printCells, printText} from '../screen/printing.js';
import * as controls from './controls.js';
import * as cursor from './cursor.js';
import * as editing from './editing.js';
import * as modes from './modes.js';
import * as osc from './osc.js';
import * as rectangles from './rectangles.js';
import * as rendition from './rendition.js';
import * as reports from './reports.js';

const GROUPS = [controls, cursor, editing, modes, osc, rectangles, rendition, reports];

const gather = (kind) => new Map(GROUPS.flatMap((group) => Object.entries(group[kind] ?? {})));

const ignore = () => {};

export const handlers = {
    printCells,
    printText,
    controls: Array.from({length: 0x20}, (_, code) => controls.controls[String.fromCharCode(code)] ?? ignore),
    escapes: gather('escapes'),
    sequences: gather('sequences'),
    strings: gather('strings'),
};
