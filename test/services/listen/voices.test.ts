import { expect, test } from 'vitest';
import { isOnDevice, voicesFor } from '@/services/listen/voices';

const voice = (id, language, isEnhanced = false) => ({ id, language, isEnhanced });

test('lists no network voice, and puts the document’s region first and novelties last', () => {
  const voices = [
    voice('com.apple.eloquence.pt-BR.Rocko', 'pt-BR'),
    voice('pt-br-x-afs-network', 'pt-BR', true),
    voice('pt-BR-language', 'pt-BR'),
    voice('pt-pt-x-jfb-local', 'pt-PT', true),
    voice('pt-br-x-afs-local', 'pt-BR'),
    voice('pt-br-x-ptd-local', 'pt-BR', true),
    voice('es-es-x-eea-local', 'es-ES'),
  ];
  expect(voicesFor(voices.filter(isOnDevice), 'pt', ['pt-BR', 'pt-PT']).map(({ id }) => id)).toEqual([
    'pt-br-x-ptd-local',
    'pt-br-x-afs-local',
    'pt-pt-x-jfb-local',
    'com.apple.eloquence.pt-BR.Rocko',
  ]);
});
