import { defineTranslations } from './defineTranslations';

export const horizon = defineTranslations({
  en: {
    title: 'Horizon Check',
    face: 'Face {{direction}}',
    overhead: 'Almost straight overhead',
    turn: {
      left: 'Turn left',
      right: 'Turn right',
      around: 'Turn around',
      aligned: 'This is the direction',
    },
    height: {
      fists_one:
        'With your arm stretched out, the Sun will be about {{amount}}\u00A0fist above the horizon.',
      fists_other:
        'With your arm stretched out, the Sun will be about {{amount}}\u00A0fists above the horizon.',
      fingers_one:
        'With your arm stretched out, the Sun will be about {{amount}}\u00A0finger above the horizon.',
      fingers_other:
        'With your arm stretched out, the Sun will be about {{amount}}\u00A0fingers above the horizon.',
      onHorizon: 'The Sun will be on the horizon when you see the most of the eclipse.',
      overhead: 'It does not matter which way you face. Bring something to lie back on.',
    },
    skyDrawing: 'The Sun’s path during the eclipse, {{altitude}} above the horizon at its deepest',
    dialDrawing: 'Compass: the Sun will be at {{azimuth}}, from true north',
    legend: {
      live: 'The level line follows the tilt of your phone. At 0° it marks the true horizon.',
      static: 'North is up. Bearings are from true north.',
    },
    caution: 'Never look or aim at the real Sun.',
    status: {
      uncalibrated: {
        badge: 'Calibrate the compass',
        title: 'The compass needs calibrating',
        body: 'Move the phone in a figure of eight, away from cars, railings and magnetic cases.',
      },
      locationDenied: {
        title: 'The live compass needs location',
        body: 'Allow location in settings, or find the bearing above with a map or another compass.',
      },
      unavailable: {
        title: 'No compass available',
        body: 'The motion sensors are missing or switched off. Find the bearing above with a map or another compass.',
      },
      timedOut: {
        title: 'The sensors are not responding',
        body: 'Hold the device upright, or find the bearing above with a map or another compass.',
      },
    },
    obstacles: {
      title: 'Keep the view clear',
      building: 'Building, {{height}}',
      tree: 'Tree, {{height}}',
      ridge: 'Ridge, {{height}}',
      raised:
        'Stand at least this far from anything to the {{direction}}. Heights count from eye level.',
      onHorizon:
        'Any building, tree or ridge to the {{direction}} will hide the Sun. Find a shore or a summit that faces that way.',
      overhead:
        'Buildings and ridges will not be in the way. Just stay out from under trees, awnings and balconies.',
    },
    notVisible: 'There is no direction to check here. Choose a place that sees the eclipse.',
  },
  es: {
    title: 'Comprobar horizonte',
    face: 'Oriéntate al {{direction}}',
    overhead: 'Casi sobre tu cabeza',
    turn: {
      left: 'Gira a la izquierda',
      right: 'Gira a la derecha',
      around: 'Date la vuelta',
      aligned: 'Justo enfrente',
    },
    height: {
      fists_one:
        'El Sol estará más o menos a {{amount}} puño sobre el horizonte, con el brazo extendido.',
      fists_other:
        'El Sol estará a unos {{amount}} puños sobre el horizonte, con el brazo extendido.',
      fingers_one:
        'El Sol estará más o menos a {{amount}} dedo sobre el horizonte, con el brazo extendido.',
      fingers_other:
        'El Sol estará a unos {{amount}} dedos sobre el horizonte, con el brazo extendido.',
      onHorizon: 'El Sol estará en el horizonte cuando lo veas más eclipsado.',
      overhead: 'Da igual hacia dónde te orientes. Lleva algo para tumbarte.',
    },
    skyDrawing:
      'Recorrido del Sol durante el eclipse, a {{altitude}} sobre el horizonte cuando está más cubierto',
    dialDrawing: 'Brújula: el Sol estará a {{azimuth}}, desde el norte geográfico',
    legend: {
      live: 'La línea de nivel sigue la inclinación del teléfono. A 0° marca el horizonte real.',
      static: 'El norte está arriba. Los rumbos parten del norte geográfico.',
    },
    caution: 'Nunca mires ni apuntes al Sol real.',
    status: {
      uncalibrated: {
        badge: 'Calibra la brújula',
        title: 'Hay que calibrar la brújula',
        body: 'Mueve el teléfono trazando un ocho, lejos de coches, barandillas y fundas magnéticas.',
      },
      locationDenied: {
        title: 'La brújula necesita la ubicación',
        body: 'Permite la ubicación en los ajustes o busca el rumbo de arriba con un mapa u otra brújula.',
      },
      unavailable: {
        title: 'Brújula no disponible',
        body: 'Faltan los sensores de movimiento o están desactivados. Busca el rumbo de arriba con un mapa u otra brújula.',
      },
      timedOut: {
        title: 'Los sensores no responden',
        body: 'Sujeta el dispositivo en vertical o busca el rumbo de arriba con un mapa u otra brújula.',
      },
    },
    obstacles: {
      title: 'Busca una vista despejada',
      building: 'Edificio de {{height}}',
      tree: 'Árbol de {{height}}',
      ridge: 'Cresta de {{height}}',
      raised:
        'Aléjate al menos esta distancia de lo que haya hacia el {{direction}}. Las alturas se cuentan desde tus ojos.',
      onHorizon:
        'Cualquier edificio, árbol o cresta hacia el {{direction}} tapará el Sol. Busca una orilla o una cima orientada hacia allí.',
      overhead:
        'Los edificios y las crestas no molestarán. Basta con no ponerte bajo árboles, toldos ni balcones.',
    },
    notVisible:
      'Aquí no hay ninguna dirección que comprobar. Elige un lugar donde se vea el eclipse.',
  },
  pt: {
    title: 'Verificar horizonte',
    face: 'Vire-se para {{direction}}',
    overhead: 'Quase por cima de si',
    turn: {
      left: 'Rode à esquerda',
      right: 'Rode à direita',
      around: 'Dê meia-volta',
      aligned: 'É esta a direção',
    },
    height: {
      fists_one: 'O Sol estará cerca de {{amount}} punho acima do horizonte, com o braço esticado.',
      fists_other:
        'O Sol estará cerca de {{amount}} punhos acima do horizonte, com o braço esticado.',
      fingers_one:
        'O Sol estará cerca de {{amount}} dedo acima do horizonte, com o braço esticado.',
      fingers_other:
        'O Sol estará cerca de {{amount}} dedos acima do horizonte, com o braço esticado.',
      onHorizon: 'O Sol estará no horizonte quando o vir mais eclipsado.',
      overhead: 'Não importa para onde se vira. Leve algo onde se possa deitar.',
    },
    skyDrawing:
      'Percurso do Sol durante o eclipse, {{altitude}} acima do horizonte quando está mais coberto',
    dialDrawing: 'Bússola: o Sol estará a {{azimuth}}, a partir do norte geográfico',
    legend: {
      live: 'A linha de nível segue a inclinação do telemóvel. A 0° marca o horizonte verdadeiro.',
      static: 'O norte está em cima. Os rumos contam a partir do norte geográfico.',
    },
    caution: 'Nunca olhe nem aponte para o Sol real.',
    status: {
      uncalibrated: {
        badge: 'Calibre a bússola',
        title: 'É preciso calibrar a bússola',
        body: 'Mova o telemóvel em forma de oito, longe de carros, gradeamentos e capas magnéticas.',
      },
      locationDenied: {
        title: 'A bússola precisa da localização',
        body: 'Permita a localização nas definições ou procure o rumo acima com um mapa ou outra bússola.',
      },
      unavailable: {
        title: 'Bússola indisponível',
        body: 'Os sensores de movimento não existem ou estão desligados. Procure o rumo acima com um mapa ou outra bússola.',
      },
      timedOut: {
        title: 'Os sensores não respondem',
        body: 'Segure o dispositivo na vertical ou procure o rumo acima com um mapa ou outra bússola.',
      },
    },
    obstacles: {
      title: 'Garanta uma vista livre',
      building: 'Prédio de {{height}}',
      tree: 'Árvore de {{height}}',
      ridge: 'Cumeada de {{height}}',
      raised:
        'Fique pelo menos a esta distância do que houver a {{direction}}. As alturas contam a partir dos seus olhos.',
      onHorizon:
        'Qualquer prédio, árvore ou cumeada a {{direction}} esconde o Sol. Procure uma costa ou um cume virado para lá.',
      overhead:
        'Prédios e cumeadas não vão tapar a vista. Basta não ficar debaixo de árvores, toldos ou varandas.',
    },
    notVisible: 'Aqui não há nenhuma direção a verificar. Escolha um local onde se veja o eclipse.',
  },
  ro: {
    title: 'Verifică orizontul',
    face: 'Cu fața spre {{direction}}',
    overhead: 'Aproape deasupra capului',
    turn: {
      left: 'Mai la stânga',
      right: 'Mai la dreapta',
      around: 'Întoarce-te',
      aligned: 'Aceasta e direcția',
    },
    height: {
      fists_one: 'Soarele va fi cam la {{amount}} pumn deasupra orizontului, cu brațul întins.',
      fists_few: 'Soarele va fi cam la {{amount}} pumni deasupra orizontului, cu brațul întins.',
      fists_other:
        'Soarele va fi cam la {{amount}} de pumni deasupra orizontului, cu brațul întins.',
      fingers_one: 'Soarele va fi cam la {{amount}} deget deasupra orizontului, cu brațul întins.',
      fingers_few: 'Soarele va fi cam la {{amount}} degete deasupra orizontului, cu brațul întins.',
      fingers_other:
        'Soarele va fi cam la {{amount}} de degete deasupra orizontului, cu brațul întins.',
      onHorizon: 'Soarele va fi la orizont când îl vei vedea cel mai eclipsat.',
      overhead: 'Nu contează încotro stai cu fața. Ia ceva pe care să te întinzi.',
    },
    skyDrawing:
      'Drumul Soarelui în timpul eclipsei, la {{altitude}} deasupra orizontului când este cel mai acoperit',
    dialDrawing: 'Busolă: Soarele va fi la {{azimuth}}, față de nordul geografic',
    legend: {
      live: 'Linia de nivel urmează înclinarea telefonului. La 0° arată orizontul real.',
      static: 'Nordul este sus. Direcțiile sunt față de nordul geografic.',
    },
    caution: 'Nu privi și nu ținti niciodată Soarele real.',
    status: {
      uncalibrated: {
        badge: 'Calibrează busola',
        title: 'Busola trebuie calibrată',
        body: 'Mișcă telefonul în formă de opt, departe de mașini, balustrade și huse magnetice.',
      },
      locationDenied: {
        title: 'Busola are nevoie de locație',
        body: 'Permite locația în setări sau găsește direcția de mai sus cu o hartă ori cu altă busolă.',
      },
      unavailable: {
        title: 'Busola nu este disponibilă',
        body: 'Senzorii de mișcare lipsesc sau sunt opriți. Găsește direcția de mai sus cu o hartă ori cu altă busolă.',
      },
      timedOut: {
        title: 'Senzorii nu răspund',
        body: 'Ține dispozitivul vertical sau găsește direcția de mai sus cu o hartă ori cu altă busolă.',
      },
    },
    obstacles: {
      title: 'Păstrează vederea liberă',
      building: 'Clădire de {{height}}',
      tree: 'Copac de {{height}}',
      ridge: 'Creastă de {{height}}',
      raised:
        'Stai cel puțin la această distanță de orice se află spre {{direction}}. Înălțimile se socotesc de la nivelul ochilor.',
      onHorizon:
        'Orice clădire, copac sau creastă spre {{direction}} va ascunde Soarele. Caută un țărm sau un vârf orientat într-acolo.',
      overhead:
        'Clădirile și crestele nu te vor încurca. Doar nu sta sub copaci, copertine sau balcoane.',
    },
    notVisible: 'Aici nu e nicio direcție de verificat. Alege un loc din care se vede eclipsa.',
  },
});
