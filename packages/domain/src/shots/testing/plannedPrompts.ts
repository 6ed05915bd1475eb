/** A prompt, the video's seconds, and each shot as "length size move join | words". "…" is the whole prompt. */
export const PLANNED_PROMPTS: [string, number, string[]][] = [
  // One idea gets film grammar.
  ['a dog on a beach', 2, ['1s wide panRight cut | …', '1s close pushIn cut | …']],
  [
    'a dog on a beach',
    5,
    ['2s wide panRight cut | …', '1.5s close pushIn cut | …', '1.5s wide pullOut dissolve | …']
  ],
  [
    'my grandmother in her garden',
    8,
    [
      '2s wide panRight cut | …',
      '2s medium pushIn cut | …',
      '2s detail panLeft cut | …',
      '2s wide pullOut dissolve | …'
    ]
  ],
  [
    'Sneakers on a table.',
    18,
    [
      '3.5s wide panRight cut | …',
      '3s medium pushIn cut | …',
      '3s detail panLeft cut | …',
      '2.5s close orbitLeft cut | …',
      '2.5s detail tiltUp cut | …',
      '3.5s wide pullOut dissolve | …'
    ]
  ],
  [
    'slow zoom out from the lighthouse',
    5,
    ['2s wide panRight cut | …', '1.5s close pushIn cut | …', '1.5s wide pullOut dissolve | …']
  ],
  [
    'tilt up the tower, noir',
    5,
    ['2s wide tiltUp cut | …', '1.5s close pushIn cut | …', '1.5s wide pullOut dissolve | …']
  ],
  [
    'close-up of her face',
    6,
    [
      '1.5s wide panRight cut | …',
      '1.5s close pushIn cut | …',
      '1.5s detail panLeft cut | …',
      '1.5s wide pullOut dissolve | …'
    ]
  ],
  [
    'a red car in 4 shots',
    5,
    [
      '1.5s wide panRight cut | …',
      '1s medium pushIn cut | …',
      '1s detail panLeft cut | …',
      '1.5s wide pullOut dissolve | …'
    ]
  ],
  [
    'A cat on a sofa. Slow push in. Warm light.',
    5,
    ['2s wide panRight cut | …', '1.5s close pushIn cut | …', '1.5s wide pullOut dissolve | …']
  ],
  [
    'a wide river, fine detail',
    4,
    ['1.5s wide panRight cut | …', '1s close pushIn cut | …', '1.5s wide pullOut dissolve | …']
  ],
  [
    'the harbour in one take',
    5,
    ['2s wide panRight cut | …', '1.5s close pushIn continue | …', '1.5s wide pullOut continue | …']
  ],
  [
    'a 10 second video of my shop',
    10,
    [
      '3s wide panRight cut | …',
      '2s medium pushIn cut | …',
      '2s detail panLeft cut | …',
      '3s wide pullOut dissolve | …'
    ]
  ],
  // Sentences, lines and "then".
  [
    'A quiet street. A door opens. A cat walks out.',
    6,
    [
      '2s wide panRight cut | A quiet street.',
      '2s close pushIn cut | A door opens.',
      '2s wide pullOut cut | A cat walks out.'
    ]
  ],
  [
    'sunrise over the hills then a farmer then his dog',
    6,
    [
      '2s wide panRight cut | sunrise over the hills',
      '2s close pushIn cut | a farmer',
      '2s wide pullOut cut | his dog'
    ]
  ],
  [
    'Zoom in, then pan left, then zoom out',
    6,
    [
      '2s medium pushIn cut | Zoom in',
      '2s close panLeft cut | pan left',
      '2s wide pullOut cut | zoom out'
    ]
  ],
  [
    'Zoom in. Pan left. Zoom out.',
    6,
    [
      '2s medium pushIn cut | Zoom in.',
      '2s close panLeft cut | Pan left.',
      '2s wide pullOut cut | Zoom out.'
    ]
  ],
  [
    'zoom in on the boat, pan left, and zoom out',
    6,
    [
      '2s medium pushIn cut | zoom in on the boat',
      '2s close panLeft cut | pan left',
      '2s wide pullOut cut | zoom out'
    ]
  ],
  [
    'wide shot, close-up, slow zoom in',
    4,
    ['2s wide panRight cut | wide shot', '2s close pushIn cut | close-up, slow zoom in']
  ],
  [
    'Start wide, move closer and then show the details, finally pull back',
    8,
    [
      '2s wide panRight cut | Start wide',
      '2s medium pushIn cut | move closer',
      '2s detail panLeft cut | show the details',
      '2s wide pullOut cut | pull back'
    ]
  ],
  [
    'first the whole scene, after that her smile',
    4,
    ['2s wide panRight cut | first the whole scene', '2s close pushIn cut | her smile']
  ],
  [
    'the beach\nthe waves\nfootprints in the sand',
    6,
    [
      '2s wide panRight cut | the beach',
      '2s close pushIn cut | the waves',
      '2s wide pullOut cut | footprints in the sand'
    ]
  ],
  [
    'city -> cafe -> coffee cup',
    6,
    [
      '2s wide panRight cut | city',
      '2s close pushIn cut | cafe',
      '2s wide pullOut cut | coffee cup'
    ]
  ],
  [
    'A lake; a boat; an oar',
    6,
    [
      '2s wide panRight cut | A lake',
      '2s close pushIn cut | a boat',
      '2s wide pullOut cut | an oar'
    ]
  ],
  [
    'a bee. a flower. a field. a farm. a road. a town. a map. the earth',
    6,
    [
      '1s wide panRight cut | a bee.',
      '1s medium pushIn cut | a flower.',
      '1s detail panLeft cut | a field.',
      '1s close orbitLeft cut | a farm. a road.',
      '1s detail tiltUp cut | a town. a map.',
      '1s wide pullOut cut | the earth'
    ]
  ],
  [
    'A pier. A gull. A boat. A sail.',
    2,
    ['1s wide panRight cut | A pier. A gull.', '1s close pushIn cut | A boat. A sail.']
  ],
  // Lists.
  [
    'Shot 1: wide shot of a castle. Shot 2: close-up of the gate. Shot 3: orbit left around the tower.',
    9,
    [
      '3.5s wide panRight cut | wide shot of a castle.',
      '2.5s close pushIn cut | close-up of the gate.',
      '3s wide orbitLeft cut | orbit left around the tower.'
    ]
  ],
  [
    '1. the cake\n2. the candles, close up\n3. everyone cheers',
    6,
    [
      '2s wide panRight cut | the cake',
      '2s close pushIn cut | the candles, close up',
      '2s wide pullOut cut | everyone cheers'
    ]
  ],
  [
    '1) pan right 2) zoom in',
    4,
    ['2s wide panRight cut | pan right', '2s close pushIn cut | zoom in']
  ],
  [
    '- mountains\n- a hiker\n- boots in the mud',
    6,
    [
      '2s wide panRight cut | mountains',
      '2s close pushIn cut | a hiker',
      '2s wide pullOut cut | boots in the mud'
    ]
  ],
  [
    'A fox in winter, vintage.\nScene 1 - it sleeps. Snow falls on it.\nScene 2 - it wakes',
    6,
    [
      '3.5s wide panRight cut | it sleeps. Snow falls on it. A fox in winter, vintage.',
      '2.5s close pushIn cut | it wakes. A fox in winter, vintage.'
    ]
  ],
  [
    'First shot: the shop. Second shot: the owner. Final shot: the sign.',
    6,
    [
      '2s wide panRight cut | the shop.',
      '2s close pushIn cut | the owner.',
      '2s wide pullOut cut | the sign.'
    ]
  ],
  [
    'Shot 1: a street\nShot 2: a door, noir\nShot 3: a cat',
    6,
    [
      '2s wide panRight cut | a street',
      '2s close pushIn cut | a door, noir',
      '2s wide pullOut cut | a cat'
    ]
  ],
  // Lengths.
  [
    'the pier for 3 seconds, then the sunset',
    5,
    ['3s wide panRight cut | the pier', '2s close pushIn cut | the sunset']
  ],
  [
    '0-2s: wide shot of the park, 2-5s: close-up of the dog',
    5,
    ['2s wide panRight cut | wide shot of the park', '3s close pushIn cut | close-up of the dog']
  ],
  [
    '[0:00-0:03] the skyline\n[0:03-0:04] a window\n[0:04-0:10] pull back',
    10,
    [
      '3s wide panRight cut | the skyline',
      '1s close pushIn cut | a window',
      '6s wide pullOut cut | pull back'
    ]
  ],
  [
    'Shot 1 (1.5s): logo. Shot 2 (4.5s): the product',
    6,
    ['1.5s wide panRight cut | logo.', '4.5s close pushIn cut | the product']
  ],
  [
    'a bottle for two seconds then the label for six seconds',
    4,
    ['1s wide panRight cut | a bottle', '3s close pushIn cut | the label']
  ],
  [
    'hold still for 4s, then zoom out, then pan left',
    8,
    [
      '4s wide still cut | hold still',
      '2s wide pullOut cut | zoom out',
      '2s wide panLeft cut | pan left'
    ]
  ],
  [
    'a woman in her 30s, then a diner from the 20s',
    6,
    ['3.5s wide panRight cut | a woman in her 30s', '2.5s close pushIn cut | a diner from the 20s']
  ],
  [
    'Shot 1: the door, 1s. Shot 2: the hall, 3 secs, warm',
    4,
    ['1s wide panRight cut | the door.', '3s close pushIn cut | the hall, warm']
  ],
  [
    'a field for 20 seconds, then a barn',
    5,
    ['4s wide panRight cut | a field', '1s close pushIn cut | a barn']
  ],
  // Joins.
  [
    'a candle, fade to a night sky',
    4,
    ['2s wide panRight cut | a candle', '2s close pushIn fade | a night sky']
  ],
  [
    'Spring meadow. Dissolve to autumn leaves. Cut to snow.',
    6,
    [
      '2s wide panRight cut | Spring meadow.',
      '2s close pushIn dissolve | autumn leaves.',
      '2s wide pullOut cut | snow.'
    ]
  ],
  [
    'the stage, fade to black, then the crowd',
    4,
    ['2s wide panRight cut | the stage', '2s close pushIn fade | the crowd']
  ],
  [
    'zoom in on the ring, then without a cut pan right',
    6,
    [
      '3.5s medium pushIn cut | zoom in on the ring',
      '2.5s close panRight continue | without a cut pan right'
    ]
  ],
  [
    'A beach. A forest. A city. Use dissolves between shots.',
    6,
    [
      '2s wide panRight cut | A beach. Use dissolves between shots.',
      '2s close pushIn dissolve | A forest. Use dissolves between shots.',
      '2s wide pullOut dissolve | A city. Use dissolves between shots.'
    ]
  ],
  [
    'the garden, then the house, fade to black',
    4,
    ['2s wide panRight cut | the garden', '2s close pushIn cut | the house, fade to black']
  ],
  ['a cake cut into slices', 3, ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']],
  [
    'Shot 1: a desk. Shot 2: fade to a window',
    4,
    ['2s wide panRight cut | a desk.', '2s close pushIn fade | a window']
  ],
  // A style for every shot.
  [
    'wide shot of a city, then close-up of a window, then zoom out, noir, slow',
    6,
    [
      '2s wide panRight cut | wide shot of a city. noir, slow',
      '2s close pushIn cut | close-up of a window. noir, slow',
      '2s wide pullOut cut | zoom out. noir, slow'
    ]
  ],
  [
    'Cinematic: a ship at sea, then the captain',
    4,
    [
      '2s wide panRight cut | a ship at sea. Cinematic',
      '2s close pushIn cut | the captain. Cinematic'
    ]
  ],
  [
    'A girl reads. She smiles. Style: watercolour, dreamy',
    4,
    [
      '2s wide panRight cut | A girl reads. Style: watercolour, dreamy',
      '2s close pushIn cut | She smiles. Style: watercolour, dreamy'
    ]
  ],
  [
    'a market, then a stall. All in black and white.',
    4,
    [
      '2s wide panRight cut | a market. All in black and white.',
      '2s close pushIn cut | a stall. All in black and white.'
    ]
  ],
  [
    'the beach, warm, then the city, cool',
    4,
    ['2s wide panRight cut | the beach, warm', '2s close pushIn cut | the city, cool']
  ],
  [
    'A knight rides. A dragon wakes. In the style of a woodcut.',
    4,
    [
      '2s wide panRight cut | A knight rides. In the style of a woodcut.',
      '2s close pushIn cut | A dragon wakes. In the style of a woodcut.'
    ]
  ],
  // Words that only look like a break.
  [
    'Dr. Lee next to St. Mary’s church at 5.30 pm',
    3,
    ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']
  ],
  [
    'A sign that says "Stop. Then go." on a wall',
    3,
    ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']
  ],
  ['waves crash now and then', 3, ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']],
  [
    'Apollo 11. Lift-off at dawn.',
    4,
    ['2s wide panRight cut | Apollo 11.', '2s close pushIn cut | Lift-off at dawn.']
  ],
  // Any language or script.
  ['夕暮れの東京タワー', 3, ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']],
  [
    '一只猫在睡觉。它醒来了！然后跑向窗户。',
    6,
    [
      '2s wide panRight cut | 一只猫在睡觉。',
      '2s close pushIn cut | 它醒来了！',
      '2s wide pullOut cut | 跑向窗户。'
    ]
  ],
  [
    'Собака бежит по пляжу. Она прыгает в воду.',
    4,
    ['2s wide panRight cut | Собака бежит по пляжу.', '2s close pushIn cut | Она прыгает в воду.']
  ],
  [
    'قطة تنام على السرير. هل تستيقظ؟ تقفز',
    6,
    [
      '2s wide panRight cut | قطة تنام على السرير.',
      '2s close pushIn cut | هل تستيقظ؟',
      '2s wide pullOut cut | تقفز'
    ]
  ],
  [
    'सूरज उगता है। पक्षी उड़ते हैं।',
    4,
    ['2s wide panRight cut | सूरज उगता है।', '2s close pushIn cut | पक्षी उड़ते हैं।']
  ],
  ['แมวนอนบนชายหาด 🐱🏖️👨‍👩‍👧', 3, ['1.5s wide panRight cut | …', '1.5s close pushIn cut | …']],
  [
    '1. Un château 2. Une forêt enneigée',
    4,
    ['2s wide panRight cut | Un château', '2s close pushIn cut | Une forêt enneigée']
  ]
]
