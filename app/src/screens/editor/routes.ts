import type {Screens} from '../../navigation/types';

export type EditorParams = {Editor: {draftId: string}};

export const editorScreens: Partial<Screens<EditorParams>> = {};
