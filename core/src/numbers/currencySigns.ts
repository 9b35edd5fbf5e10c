const CURRENCIES_BY_SIGN = {
  $: 'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD',
  '£': 'FKP GBP GIP SHP SSP SYP',
  '¥': 'CNY JPY',
  '€': 'EUR',
  '₩': 'KRW',
  '₹': 'INR',
  '₦': 'NGN',
  '₱': 'PHP',
  '₫': 'VND',
  '฿': 'THB',
  '৳': 'BDT',
  '₺': 'TRY',
  '₴': 'UAH',
  '₽': 'RUB',
  '₸': 'KZT',
  '₪': 'ILS',
  '₡': 'CRC',
  '₲': 'PYG',
  '₭': 'LAK',
  '₮': 'MNT',
};

/** Turns `MX$1` or `MXN 1` into `$1`, since a shop has one currency. Hermes ignores Intl's `narrowSymbol`. */
export function withBareSign(money: string, currency: string) {
  const [sign] =
    Object.entries(CURRENCIES_BY_SIGN).find(([, currencies]) =>
      currencies.includes(currency),
    ) ?? [];
  return sign ? money.replace(/^[A-Z]{3}\s|[^\d\s]+/, () => sign) : money;
}
