import {randomUUID} from 'node:crypto';

/** Products in a new group, with names and specifications as long as they may be. Chinese takes the most memory to lay out. */
export async function addWordyProducts(owner, sql, count) {
  const {id: groupId} = await owner.createProductGroup({
    body: {name: randomUUID()},
  });
  const rows = await sql(
    `insert into products (company_id, group_id, code, name, spec, unit, retail_price, sort_name, search)
     select company_id, id, left(name, 8) || n, words, reverse(words), 'tin', 1 + n % 90, n, n
     from product_groups, generate_series(1, $2::int) n,
       lateral (select string_agg(chr(19968 + (n * 31 + k * k * (n % 97 + 1)) % 3001), '') words from generate_series(1, 200) k) w
     where id = $1 returning id`,
    [groupId, count],
  );
  return {groupId, productIds: rows.map(({id}) => id)};
}
