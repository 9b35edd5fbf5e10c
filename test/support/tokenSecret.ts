export const TOKEN_SECRET = 'a secret that only the tests ever use';
