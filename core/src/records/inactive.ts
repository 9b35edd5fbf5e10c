import {documentTypes, type DocumentType} from '../documents/types';

/** A deactivated record takes no new business, but can still be settled, returned, counted or emptied. */
export const takesInactive = (type: DocumentType) =>
  documentTypes[type].bills !== 1;

/** The last active warehouse or account cannot be deactivated: stock and money need somewhere to go. */
export const LAST_ACTIVE = {active: 'last_active'} as const;
