import type {Phone} from '../support/browserPhone';
import {goTo, row, scene, tap} from './scene';
import {addProduct} from './tradeScenes';

/** A sale with no signal, from its slip until it is posted. */
export const waitingScenes = ({
  common,
  editor,
  errors,
  waiting,
}: Phone['words']) => [
  scene('waiting-slip', [
    phone => phone.flip('offline'),
    goTo('Home'),
    tap(common.documentTiles.sale),
    addProduct('Oat milk 1 L', '1'),
    tap(editor.post),
    phone => phone.see(errors.offline.title),
  ]),
  {
    ...scene('waiting-sale', [
      phone => phone.flip('offline', false),
      goTo('Drafts'),
      row(common.documentTypes.sale),
    ]),
    async exit(phone: Phone) {
      await phone.tap(waiting.bar.post);
      await phone.tap(common.close);
    },
  },
];
