import type {Language} from '@stockslip/core/text/languages';
import type {Db} from '../db/database';

export async function addStarterRecords(
  _db: Db,
  _companyId: string,
  _language: Language,
) {}
