import type {DocumentSearch} from '@stockslip/core/api/documents';
import type {BookChange, WhoAndWhen} from '@stockslip/core/books/change';
import type {
  AccountEntry,
  Holding,
  PartnerEntry,
  StockEntry,
} from '@stockslip/core/books/entries';
import {withStockFigures} from '@stockslip/core/books/movements';
import {planPost, type PostingFacts} from '@stockslip/core/books/post';
import type {RecordFacts, RecordLookup} from '@stockslip/core/books/references';
import {placeOf} from '@stockslip/core/books/replay';
import type {ReturnSource} from '@stockslip/core/books/returns';
import {anchorOf, turnOf, whenOf, type Turn} from '@stockslip/core/books/turns';
import {planVoid} from '@stockslip/core/books/void';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {numberStem, SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {contentOf, idReused} from '@stockslip/core/documents/repeats';
import type {DocumentType} from '@stockslip/core/documents/types';
import {
  noSuchDocument,
  requirePoster,
  requireReader,
  visibleDocument,
  visibleSummary,
} from '@stockslip/core/documents/visibility';
import {dec, fixed} from '@stockslip/core/numbers/decimal';
import {canRead} from '@stockslip/core/roles/permissions';
import type {Roles} from '@stockslip/core/roles/roles';
import {searchText, searchWords} from '@stockslip/core/text/search';

/** The company's records. The books keep their balances and points up to date in place. */
export interface KeptRecords extends RecordLookup {
  accounts: ReadonlyMap<string, RecordFacts['accounts'] & {balance: string}>;
  memberCards: ReadonlyMap<
    string,
    RecordFacts['memberCards'] & {points: number}
  >;
}

/**
 * One company's documents and ledgers, in memory. Every change replays its
 * products' whole history, which checks the real server's partial replays.
 */
export class MemoryBooks {
  /** In posting order. */
  readonly documents = new Map<string, PostedDocument>();
  readonly holdings = new Map<string, Holding & {updatedAt: string}>();
  readonly stockEntries: StockEntry[] = [];
  readonly partnerEntries: PartnerEntry[] = [];
  readonly accountEntries: AccountEntry[] = [];
  private readonly contents = new Map<string, string>();
  private readonly turns = new Map<string, Turn>();
  private readonly counters = new Map<string, number>();

  constructor(
    private readonly records: KeptRecords,
    private readonly configOf: (type: DocumentType) => PostingFacts['config'],
  ) {}

  post(input: DocumentInput, whoAndWhen: WhoAndWhen) {
    const {roles} = whoAndWhen.staff;
    requirePoster({roles}, input);
    const first = this.contents.get(input.id);
    if (first && first !== contentOf(input)) throw idReused();
    if (first) return {document: this.read(input.id, roles), repeated: true};

    const {turn, replaced} = this.findTurn(input, whoAndWhen);
    const {document, change} = planPost(input, {
      ...this.factsFor(input, whoAndWhen),
      turn,
      replaced,
      source:
        input.sourceId && this.documents.has(input.sourceId)
          ? this.find(input.sourceId)
          : undefined,
    });
    const stem = numberStem(document);
    const sequence = (this.counters.get(stem) ?? 0) + 1;
    this.counters.set(stem, sequence);
    this.turns.set(input.id, turn);
    this.contents.set(input.id, contentOf(input));
    this.documents.set(input.id, {
      ...document,
      number: stem + String(sequence).padStart(SEQUENCE_DIGITS, '0'),
    });
    this.apply(change, whoAndWhen.now);
    return {document: this.read(input.id, roles), repeated: false};
  }

  void(id: string, reason: string | null, whoAndWhen: WhoAndWhen) {
    const {document, returns} = this.find(id);
    if (document.status === 'posted') {
      const plan = planVoid(document, reason, {
        ...this.factsFor(document, whoAndWhen),
        returns,
      });
      this.documents.set(id, plan.document);
      this.apply(plan.change, whoAndWhen.now);
    }
    return this.read(id, whoAndWhen.staff.roles);
  }

  apply(
    {
      stockEntries,
      holdings,
      partnerEntries,
      accountEntries,
      cardEntries,
      cardPoints,
    }: BookChange,
    now: Date,
  ) {
    for (const entry of stockEntries) this.stockEntries.push(entry);
    for (const holding of holdings)
      this.holdings.set(placeOf(holding), {
        ...holding,
        updatedAt: now.toISOString(),
      });
    for (const entry of partnerEntries) {
      this.partnerEntries.push(entry);
      const partner = this.records.partners.get(entry.partnerId ?? '');
      if (partner)
        partner[entry.side] = fixed(
          dec(entry.owed).plus(partner[entry.side]),
          'amount',
        );
    }
    for (const entry of accountEntries) {
      this.accountEntries.push(entry);
      const account = this.records.accounts.get(entry.accountId);
      if (account)
        account.balance = fixed(
          dec(account.balance).plus(entry.amount),
          'amount',
        );
    }
    const card = cardPoints && this.records.memberCards.get(cardPoints.cardId);
    if (card) card.points += cardPoints.points;
    for (const {cardId, amount} of cardEntries) {
      const held = this.records.memberCards.get(cardId)!;
      held.balance = fixed(dec(held.balance).plus(amount), 'amount');
    }
  }

  read(id: string, roles: Roles) {
    const {document, entries} = this.find(id);
    return visibleDocument(
      {...document, lines: withStockFigures(document.lines, entries)},
      {roles},
    );
  }

  /** Every match, newest first. */
  search(
    {
      q = '',
      type,
      from,
      to,
      partnerId,
      sourceId,
      number,
      status,
    }: Partial<DocumentSearch>,
    roles: Roles,
  ) {
    if (type) requireReader({roles}, type);
    const words = searchWords(q);
    const partnerName = (document: PostedDocument) =>
      this.records.partners.get(document.partnerId ?? '')?.name;
    return this.newestFirst()
      .filter(
        document =>
          (type ? document.type === type : canRead(roles, document.type)) &&
          (!from || document.date >= from) &&
          (!to || document.date <= to) &&
          (!partnerId || document.partnerId === partnerId) &&
          (!sourceId || document.sourceId === sourceId) &&
          (!number || document.number.includes(number.toUpperCase())) &&
          (!status || document.status === status) &&
          (document.number.includes(q.toUpperCase()) ||
            words.every(word =>
              searchText(partnerName(document)).includes(word),
            )),
      )
      .map(({lines, ...summary}) => visibleSummary(summary, roles));
  }

  private newestFirst() {
    return [...this.documents.values()]
      .sort((a, b) => a.date.localeCompare(b.date))
      .reverse();
  }

  private find(id: string): ReturnSource {
    const document = this.documents.get(id);
    if (!document) throw noSuchDocument();
    return {
      document,
      entries: this.stockEntries.filter(entry => entry.documentId === id),
      returns: [...this.documents.values()].filter(
        ({sourceId, status}) => sourceId === id && status === 'posted',
      ),
    };
  }

  private findTurn(input: DocumentInput, whoAndWhen: WhoAndWhen) {
    const withTurn = (document?: PostedDocument) =>
      document && {...document, ...this.turns.get(document.id)!};
    const replaced = withTurn(this.documents.get(input.replacesId ?? ''));
    const when = whenOf(input, whoAndWhen, replaced);
    const anchors = [...this.documents.values()]
      .filter(
        ({date, waitedSince, createdAt}) =>
          date === when.date &&
          (waitedSince ?? createdAt) <= (when.waitedSince ?? ''),
      )
      .map(({id}) => anchorOf(this.turns.get(id)!));
    const turn = turnOf(when, this.documents.size + 1, {
      lastBefore: Math.max(0, ...anchors),
      replaced,
      source: this.turns.get(input.sourceId ?? ''),
    });
    return {turn, replaced};
  }

  private factsFor(
    {type, lines}: DocumentInput | PostedDocument,
    whoAndWhen: WhoAndWhen,
  ) {
    const productIds = new Set(lines.map(line => line.productId));
    const isTouched = ({productId}: {productId: string}) =>
      productIds.has(productId);
    return {
      ...whoAndWhen,
      config: this.configOf(type),
      records: this.records,
      stock: {
        holdings: [...this.holdings.values()].filter(isTouched),
        entries: this.stockEntries.filter(isTouched),
      },
    };
  }
}
