import {fill, goTo, row, scene, scrollTo, tap} from './scene';
import {addProduct, choosePartner} from './tradeScenes';

/** The README's two strips. */
export const README_STRIPS = [
  {
    name: 'selling',
    theme: 'dark',
    scenes: [
      scene('home', []),
      scene(
        'sale',
        [
          tap('Sale'),
          choosePartner('Harbour Café'),
          addProduct('Arabica beans 1 kg', '5', '10'),
          addProduct('Oat milk 1 L', '24'),
          addProduct('Paper cups 250 ml', '4'),
          scrollTo(0),
        ],
        [
          scene('inspection', [
            tap('More actions'),
            tap('Inspect'),
            ...Array(3).fill(row('Add one: Arabica')),
            row('Type the count: Oat milk'),
            tap('All here'),
          ]),
          scene('slip', [
            tap('Post'),
            tap('Post anyway'),
            tap('Increase Copies'),
          ]),
        ],
      ),
    ],
  },
  {
    name: 'looking-up',
    theme: 'light',
    scenes: [
      scene('stock', [goTo('Stock'), row('Arabica beans')]),
      scene('dashboard', [goTo('Reports'), row('Dashboard')]),
      scene('partner', [
        goTo('Partners'),
        fill('Name or phone', 'Harbour'),
        row('Harbour Café'),
      ]),
      scene('report', [goTo('Reports'), row('Product ranking')]),
    ],
  },
] as const;
