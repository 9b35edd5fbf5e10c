import type {Language} from '../text/languages';
import {en, type SlipLabels} from './labels/en';
import {es} from './labels/es';
import {zh} from './labels/zh';

export const slipLabels: Record<Language, SlipLabels> = {en, zh, es};
