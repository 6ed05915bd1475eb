import type { Phrases } from '../prompts/directionWords'

export type Habitat = 'ground' | 'air' | 'water'

export interface Figure {
  /** Its name in the Fluent Emoji set. */
  icon: string
  label: string
  habitat: Habitat
  /** Against a dog, as a picture book would draw it. */
  scale: number
}

/** An entry is `icon`, or `icon=word|word` where people call it something else; `_` is a space. */
const GROUPS: [Habitat, number, string][] = [
  [
    'ground',
    1,
    `cat=cat|kitten|kitty black-cat dog=dog|puppy|puppies poodle fox wolf=wolf|wolves
    rabbit=rabbit|bunny|bunnies chipmunk=squirrel|chipmunk hedgehog raccoon badger beaver otter skunk
    monkey sloth koala panda pig=pig|piglet ewe=sheep|lamb goat chicken=chicken|hen rooster turkey
    duck goose=goose|geese peacock flamingo penguin owl parrot turtle=turtle|tortoise snake lizard
    seal teddy-bear=teddy_bear|teddy robot alien ghost snowman-without-snow=snowman|snowmen
    bicycle=bicycle|bike motor-scooter=scooter motorcycle=motorcycle|motorbike skateboard sled guitar
    drum sunflower tulip=tulip|flower rose potted-plant=plant cactus=cactus|cacti mushroom
    fire=fire|campfire|bonfire umbrella-on-ground=umbrella|parasol jack-o-lantern=pumpkin rock
    birthday-cake=cake wrapped-gift=gift|present trophy`
  ],
  [
    'ground',
    0.7,
    `mouse=mouse|mice rat hamster frog snail crab lobster ant spider lady-beetle=ladybird|ladybug
    baby-chick=chick spiral-shell=shell|seashell soccer-ball=ball|football basketball red-apple=apple
    banana strawberry=strawberry|strawberries watermelon pineapple lemon coconut pizza
    hamburger=burger|hamburger hot-dog taco sushi doughnut=doughnut|donut cupcake cookie croissant
    soft-ice-cream=ice_cream hot-beverage=coffee|tea tropical-drink=cocktail wine-glass=wine
    gem-stone=diamond|gem crown ring red-heart=heart books=book candle laptop running-shoe=shoe|sneaker`
  ],
  [
    'ground',
    1.25,
    `horse=horse|pony|ponies unicorn zebra donkey deer=deer|reindeer moose cow bison camel llama
    kangaroo lion tiger leopard=leopard|cheetah bear polar-bear gorilla crocodile=crocodile|alligator
    hippopotamus=hippo|hippopotamus rhinoceros=rhino|rhinoceros person-standing=person|people|someone
    man-standing=man|men|boy|guy|father|dad woman-standing=woman|women|girl|lady|mother|mom|mum
    person-walking=hiker|traveller|traveler|child|children|kid person-running=runner|jogger
    woman-dancing=dancer person-biking=cyclist skier snowboarder
    astronaut person-mage=wizard|witch ninja person-superhero=superhero princess santa-claus=santa automobile=car
    racing-car=race_car|racing_car|sports_car taxi=taxi|cab police-car tractor pickup-truck=pickup tent fountain`
  ],
  [
    'ground',
    1.6,
    `elephant giraffe mammoth sauropod=dinosaur t-rex=t_rex|tyrannosaurus dragon bus ambulance
    delivery-truck=truck|lorry|van fire-engine=fire_engine|fire_truck locomotive=train tram-car=tram
    house=house|cottage|home hut=hut|cabin castle=castle|palace church mosque
    classical-building=temple|ruins tokyo-tower=tower ferris-wheel circus-tent=circus volcano
    statue-of-liberty deciduous-tree=tree evergreen-tree=pine_tree|pine|fir palm-tree=palm_tree|palm christmas-tree`
  ],
  [
    'air',
    0.8,
    `bird eagle=eagle|hawk dove=dove|seagull|gull|pigeon blackbird=crow|raven bat
    butterfly=butterfly|butterflies honeybee=bee balloon kite parachute person-fairy=fairy|fairies sparkles`
  ],
  [
    'air',
    1.15,
    `airplane=plane|airplane|aeroplane|jet helicopter rocket=rocket|spaceship flying-saucer=ufo|flying_saucer
    satellite comet=comet|meteor ringed-planet=planet|saturn globe-showing-americas=earth rainbow phoenix-bird=phoenix`
  ],
  [
    'water',
    0.8,
    `fish tropical-fish=tropical_fish|clownfish|goldfish blowfish=pufferfish jellyfish octopus squid
    swan lotus dolphin shark`
  ],
  [
    'water',
    1.15,
    `whale sailboat=boat|sailboat|yacht speedboat canoe=canoe|kayak ferry=ship|ferry
    person-surfing=surfer person-swimming=swimmer woman-merpeople=mermaid`
  ]
]

const ENTRIES = GROUPS.flatMap(([habitat, scale, entries]) =>
  entries.split(/\s+/).map((entry) => {
    const [icon, names = icon!] = entry.split('=') as [string, string?]
    const words = names.replace(/[-_]/g, ' ').split('|')
    const label = words[0]!.replace(/^./, (first) => first.toUpperCase())
    return { figure: { icon, label, habitat, scale }, words }
  })
)

export const FIGURES: Record<string, Figure> = Object.fromEntries(
  ENTRIES.map(({ figure }) => [figure.icon, figure])
)

export const FIGURE_PHRASES: Phrases<string> = Object.fromEntries(
  ENTRIES.map(({ figure, words }) => [figure.icon, [`(?:${words.join('|')})(?:e?s)?`]])
)
