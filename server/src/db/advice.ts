const UNTRUSTED =
  /^(DEPTH_ZERO_SELF_SIGNED_CERT|SELF_SIGNED_CERT_IN_CHAIN|UNABLE_TO_(VERIFY_LEAF_SIGNATURE|GET_ISSUER_CERT))/;

/** Words a failure for the operator, with what to set if it is PostgreSQL's certificate. */
export function withAdvice({message, code = ''}: NodeJS.ErrnoException) {
  if (UNTRUSTED.test(code))
    return `PostgreSQL's certificate is from an authority that this machine does not know (${code}). Save the authority's certificate, and end DATABASE_URL with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem`;
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID')
    return `${message}. Put a name from the certificate in DATABASE_URL, or end it with ?uselibpqcompat=true&sslmode=verify-ca&sslrootcert=/path/to/ca.pem`;
  return message || code;
}
