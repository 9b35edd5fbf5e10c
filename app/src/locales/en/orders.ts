export const orders = {
  title: 'Orders',
  kinds: {
    customer: 'Customer order',
    supplier: 'Supplier order',
  },
  dueDate: 'Delivery date',
  saved: 'Saved as order {{number}}',
  overCreditLimit:
    'This passes the customer’s credit limit. Take a payment, or ask the owner.',
  driver: {
    label: 'Driver',
  },
};
