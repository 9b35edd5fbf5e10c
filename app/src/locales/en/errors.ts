export const errors = {
  offlineTitle: 'No connection',
  offline: {
    title: 'Offline — saved as draft',
    noSignal:
      'Anything you have not posted is safe in Drafts. To look this up, check your connection.',
    serverDown:
      'Anything you have not posted is safe in Drafts. The server is not available, so try again shortly.',
  },
  notSupportedTitle: 'Not on this server',
  loadTitle: 'This could not be loaded',
  eitherFigure:
    'This could be {{grouped}} or {{decimal}}. Type the one you mean.',
  crash: {
    title: 'This screen stopped working',
    message: 'Your drafts and posted documents are safe.',
    back: 'Go back',
  },
  codes: {
    offline:
      'The server can’t be reached. Check your connection and try again.',
    not_stored:
      'The server can’t be reached, and this could not be saved on the device. Free some space and try again.',
    unexpected: 'Something went wrong. Try again.',
    invalid: 'Something was not accepted. {{problem}}',
    unreadable_file: 'This file can’t be read.',
    unauthorized: 'Sign in again to go on.',
    wrong_code: 'That code is wrong, used or expired.',
    forbidden: 'Your role does not allow this. Ask the owner.',
    not_found: 'This could not be found in your company.',
    duplicate: 'Already used by {{name}}.',
    last_owner:
      'A company needs an owner who can sign in again. Another owner must first add an e-mail or phone number in Settings.',
    sign_up_closed: 'On this server only an owner can create another company.',
    changed_meanwhile:
      'Nothing was saved, because {{names}} changed meanwhile. Check the new figures and apply again.',
    too_many_prices:
      'That is too many prices for one change. Choose fewer products, or fewer kinds of price.',
    photos_full:
      'The photo was not saved, because your company has no room for more. Remove some, or ask whoever runs the server.',
    sms_used_up:
      'This server has sent all its text messages for today. Use e-mail, or ask the owner for an invite.',
    bad_logo:
      'That will not do as a logo. Choose a whole PNG or JPEG picture of up to 5 MB and 16 megapixels.',
    price_list_too_long:
      'That is too many products for one PDF. Choose a group.',
    statement_too_long:
      'That is too long for a PDF. Choose fewer days, or export a spreadsheet.',
    no_email: 'This partner has no e-mail address. Add one to their record.',
    no_mail_server:
      'This server is not set up to send e-mail. Share the PDF instead.',
    mail_not_sent:
      'The mail server did not take it. Try again, or share the PDF instead.',
    code_not_sent:
      'The server could not send the code. Check the address and try again. If it keeps failing, tell whoever runs the server.',
    insufficient_stock: 'Not enough stock of {{names}}.',
    expired_stock:
      'The stock of {{names}} that is still in date does not cover this.',
    book_changed: 'Stock has moved since you counted {{names}}.',
    over_return:
      'This gives back more than was bought, or at a higher price: {{names}}.',
    over_delivery:
      'This is more than is left of order {{number}}: {{names}}. Someone may have delivered it already.',
    order_changed:
      'Someone else changed order {{number}} while you were editing it.',
    already_loaded:
      'Already loaded, delivered or closed: {{numbers}}. Choose Pick in the menu to update the list.',
    order_closed: 'Order {{number}} has been closed, so it can’t be changed.',
    id_reused: 'This draft was already posted with different contents.',
    already_settled:
      'Someone else has settled this van since you began counting. The owner can void that settlement if yours is the right one.',
    over_settled:
      'Someone else has settled or voided part of this: {{numbers}}.',
    has_returns: 'Void its returns first: {{numbers}}.',
    card_balance: 'Card {{cardNo}} holds only {{balance}}.',
    credit_limit:
      'This passes the customer’s credit limit of {{limit}}. {{available}} is left.',
    repeated_reference:
      'This supplier’s invoice is already entered as {{number}}, dated {{date}}.',
    period_locked: 'The books are closed through {{date}}.',
    undated_too_long:
      'This product has moved too often since it last had expiry dates. Add it as a new product with dates instead.',
    too_far_back:
      'Too much stock has moved since that date. Correct it with a return or a count dated today.',
    too_large: 'This is too large to send.',
    rate_limited_one: 'Too many tries. Wait a minute and try again.',
    rate_limited_other: 'Too many tries. Wait {{count}} minutes and try again.',
    internal: 'The server had a problem. Try again.',
    app_too_old:
      'This app is too old for your server. Update it to post again. Your drafts are kept.',
    server_too_old:
      'Your server is too old for this app. Ask whoever runs it to update it. Your drafts are kept.',
    not_supported:
      'This server does not offer this. It needs the full, up-to-date Stockslip server.',
    unavailable: 'The server is not available. Try again shortly.',
  },
  fields: {
    required: 'This is required.',
    invalid: 'Check what is entered here.',
    unknown: 'The server does not know this field. It may need an update.',
    not_allowed: 'This can’t be set here.',
    not_found: 'This no longer exists. Choose another.',
    inactive: 'This has been deactivated. Choose another.',
    not_an_email: 'Enter an e-mail address, such as name@example.com.',
    over_100_percent: 'A rate can’t be more than 100%.',
    has_no_stock: 'A service has no stock.',
    holds_stock: 'This product has opening stock. Set that to 0 first.',
    group_in_use:
      'This group is in use. Move its products and sub-groups elsewhere first.',
    too_deep: 'Groups have two levels, so a sub-group can’t hold other groups.',
    not_a_unit: 'This is neither the product’s unit nor one of its packs.',
    below_price_limit:
      'This takes off more than you may. Ask the owner or the bookkeeper.',
    list_in_use: 'Customers are on this list. Move them to another first.',
    rate_in_use:
      'This rate is in use. Move everything on it to another rate first.',
    last_active:
      'This is the only active one. Create or reactivate another first.',
    too_long: 'This is too long.',
    too_many: 'There are too many.',
    too_large: 'This number is too large.',
    too_small: 'This number is too small.',
    not_a_number: 'Enter a number.',
    too_many_decimals: 'Use fewer decimal places.',
    negative: 'This can’t be below zero.',
    not_positive: 'This must be more than zero.',
    not_a_date: 'Choose a valid date.',
    future_date: 'This date is too far ahead.',
    reversed_range: 'The end can’t be before the start.',
    must_differ: 'Choose two different ones.',
    wrong_kind: 'This kind can’t be used here.',
    exceeds_total: 'This is more than the total.',
    required_on_credit: 'Choose who owes or is owed, or pay in full.',
    over_waive_limit: 'This is more than you may round off.',
    over_daily_waive_limit:
      'With their other receipts of that day, this is more than you may round off.',
    not_cash_rounding:
      'The cash rounding has changed. Check the payment, and post again.',
    card_needs_signal:
      'A card’s balance can be used only with a connection. Take another kind of payment, or try again.',
    exceeds_debt: 'This is more than is left owing. Lower it, or the amount.',
    over_backdate_limit:
      'This is further back than you may date a document. Choose a later day, or hand the draft over to the owner.',
    differs_from_source: 'This must match the original document.',
    voided: 'This has been voided. Choose its correction, or none.',
    needs_goods:
      'A service can be bought only together with goods. Enter it as an expense instead.',
    differs_from_order: 'This must be as on the order.',
    below_delivered: 'More than this has already been delivered.',
    before_source: 'This can’t be before the original document.',
    below_minimum: 'This can’t be below the minimum.',
    repeated: 'This is entered twice.',
    not_an_address:
      'Enter an e-mail address, or a phone number with its country code, such as +44.',
    exceeds_credit: 'This is more than their credit.',
    in_use: 'This can’t be changed now that documents use it.',
  },
};
