import type {desk as source} from '../en/desk';
import type {Translation} from '../translation';

export const desk: Translation<typeof source> = {
  search: {
    title: 'Buscar',
    prompt: 'Buscar producto, contacto o documento',
    field: 'Nombre, código, número o pantalla',
    results: 'Resultados',
    noDocuments:
      'No se pueden buscar documentos hasta que responda el servidor.',
  },
  unknown: {
    screen: 'No encontrada',
    title: 'No hay nada en esta dirección',
    message: 'Comprueba que el enlace esté completo y bien escrito.',
  },
  refused: {
    screen: 'Sin acceso',
    title: 'Tus roles no incluyen esta pantalla',
    message: 'El propietario puede cambiar tus roles en Ajustes.',
  },
  goHome: 'Ir a Inicio',
  latestDocuments: 'Últimos documentos',
};
