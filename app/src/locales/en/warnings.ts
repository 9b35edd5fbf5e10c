export const warnings = {
  kinds: {
    low_stock: 'Low stock',
    over_stock: 'Overstock',
    expiring: 'Expiring',
    cost_rise: 'Cost rose',
    below_cost: 'Sold below cost',
    overdue: 'Overdue',
  },
  minimum: 'Minimum {{limit}}',
  maximum: 'Maximum {{limit}}',
  unpaid_one: '{{amount}} past its {{count}}-day terms',
  unpaid_other: '{{amount}} past its {{count}}-day terms',
  none: 'No warnings',
  noneHint:
    'You are warned when stock passes a product’s minimum or maximum, and when a customer is past their credit days.',
  reorder: 'Reorder low stock',
  reordered_one: '{{count}} purchase draft is ready.',
  reordered_other: '{{count}} purchase drafts are ready.',
  alreadyDrafted: 'Everything that is low is already on a purchase draft.',
  notSaved:
    'The drafts could not be saved on this device. Free some space before closing the app.',
};
