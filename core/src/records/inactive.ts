import {documentTypes, type DocumentType} from '../documents/types';

/** A deactivated record takes no new business, but can still be settled, returned, counted or emptied. */
export const takesInactive = (type: DocumentType) =>
  documentTypes[type].bills !== 1;

/** With no warehouse or no account, there would be nowhere to move what the others hold. */
export const LAST_ACTIVE = {active: 'last_active'} as const;
