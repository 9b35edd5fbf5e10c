import {openShop} from './shop';

/** A shop whose one product bears 20%. */
export async function openTaxedShop(server) {
  const shop = await openShop(server);
  const {owner} = shop;
  const addRate = (percent, name = `${percent}%`) =>
    owner.createTaxRate({body: {name, percent}});
  const setRate = (taxRateId, {id} = shop.product) =>
    owner.updateProduct({params: {id}, body: {taxRateId}});
  const standard = await addRate('20', 'Standard');
  await setRate(standard.id);
  return {...shop, standard, addRate, setRate};
}
