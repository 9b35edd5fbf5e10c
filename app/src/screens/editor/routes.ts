import type {Screens} from '../../navigation/types';
import {EditorScreen} from './EditorScreen';

export type EditorParams = {Editor: {draftId: string}};

export const editorScreens: Screens<EditorParams> = {Editor: EditorScreen};
