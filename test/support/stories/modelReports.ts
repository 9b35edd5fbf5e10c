// The accountant's reports, from documents with their figures. Like the model, it shares no code with the product.
import {sumOf} from './arithmetic';

/** On which side of the tax report a type stands, and which way it counts. */
const TAXED_AS = {
  sale: ['sales', 1n],
  sale_return: ['sales', -1n],
  receipt: ['sales', 1n],
  purchase: ['purchases', 1n],
  purchase_return: ['purchases', -1n],
  cash_expense: ['purchases', 1n],
  general_expense: ['purchases', 1n],
};

export function addTaxReport(documents, add) {
  for (const {type, taxes, lines} of documents) {
    const unrated = lines.filter(
      line => !line.rate && (type !== 'receipt' || line.categoryId),
    );
    if (type in TAXED_AS) {
      const [side, way] = TAXED_AS[type];
      add(`null ${side}Net`, way * sumOf(unrated, 'net'));
    }
    for (const [rate, {net, tax}] of Object.entries(taxes)) {
      const [side, way] = TAXED_AS[type];
      add(`${rate} ${side}Net`, way * net);
      add(`${rate} ${side}Tax`, way * tax);
      add(`${rate} due`, (side === 'sales' ? way : -way) * tax);
    }
  }
}

export function profitAndLoss(documents, grossProfit, stockLosses, cashShort) {
  const of = (...types) => documents.filter(({type}) => types.includes(type));
  const sales = sumOf(of('sale'), 'net') - sumOf(of('sale_return'), 'net');
  const received = of('receipt').flatMap(({lines}) => lines);
  const otherIncome = sumOf(
    received.filter(line => line.categoryId),
    'net',
  );
  const expenses = sumOf(of('cash_expense', 'general_expense'), 'net');
  const roundedOff =
    sumOf(of('sale', 'purchase_return', 'receipt'), 'waived') -
    sumOf(of('purchase', 'sale_return', 'payment'), 'waived');
  return {
    sales,
    cost: sales - grossProfit,
    grossProfit,
    otherIncome,
    expenses,
    stockLosses,
    roundedOff,
    cashShort,
    netProfit:
      grossProfit +
      otherIncome -
      expenses -
      stockLosses -
      roundedOff -
      cashShort,
  };
}
