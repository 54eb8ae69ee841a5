id: playa-del-carmen
name: Playa del Carmen
countryCode: MX
lat: 20.6274
lon: -87.0750
timeZone: America/Cancun
summary: A walkable Caribbean beach town with cenotes, reefs and nature parks close by and the ferry to Cozumel at the end of the street.
signatureId: playa-del-carmen-portal-maya
roomPrices: { backpacker: 750, comfort: 2200, luxury: 8500 }
districts:
  - { name: Centro, lat: 20.6255, lon: -87.0755 }
  - { name: Playacar, lat: 20.6120, lon: -87.0870 }
  - { name: Mamitas, lat: 20.6315, lon: -87.0680 }
  - { name: Calle 38, lat: 20.6355, lon: -87.0650 }
  - { name: Colosio, lat: 20.6450, lon: -87.0600 }
attractions:
  - id: playa-del-carmen-fifth-avenue
    name: Fifth Avenue
    localName: Quinta Avenida
    aliases:
      - La Quinta
    category: shopping
    kind: street
    lat: 20.6270
    lon: -87.0722
    wide: true
    address: Quinta Avenida
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Mo-Su 09:00-24:00'
    stepFree: full
    description: >-
      The town's pedestrian main street runs for several kilometres, a block or two back from the
      sea. The southern end, near the ferry, is a gauntlet of souvenir shops, tequila sellers and
      tour touts; north of Avenida Constituyentes it grows leafier, with better restaurants and ice
      cream. Everyone ends up here after sunset, when the heat eases and the buskers come out.
    highlights:
      - The evening stroll
      - Tree-shaded Calle 38 at the northern end
    tips:
      - Pay in pesos, since dollar prices use a poor rate.
      - Use cash machines inside banks, not those on the street.
  - id: playa-del-carmen-mamitas-beach
    name: Mamitas Beach
    localName: Playa Mamitas
    category: beaches
    kind: beach
    lat: 20.6303
    lon: -87.0655
    wide: true
    address: End of Calle 28 Norte
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The best-known stretch of sand in town takes its name from the beach club at the foot of
      Calle 28. Expect rows of loungers, DJs from midday and waiters carrying buckets of beer, with
      warm turquoise water and Cozumel on the horizon. The beach itself is public, so you can lay a
      towel beside the clubs for nothing. Its width changes from year to year.
    highlights:
      - A morning swim before the music starts
      - The walk north along the shore
    tips:
      - Loungers carry a fee or a minimum spend.
      - Sargassum seaweed can pile up from about April to October.
  - id: playa-del-carmen-portal-maya
    name: Portal Maya and Parque Fundadores
    localName: Parque Los Fundadores
    category: architecture
    kind: gate
    lat: 20.6219
    lon: -87.0749
    address: Avenida Benito Juárez at the beach
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Two bronze figures, a man and a woman swept up in spirals of water and wind, join hands to
      form a sixteen-metre arch at the edge of the sand. It was put up to mark the end of a Maya
      calendar cycle in 2012. In the square behind, Papantla flyers spin down from a tall pole on
      ropes, beside fruit stalls and a small white chapel.
    highlights:
      - Sunrise through the arch
      - The Papantla flyers
      - The chapel of Nuestra Señora del Carmen
    tips:
      - The performers live on tips, so carry small notes.
  - id: playa-del-carmen-playacar-beach
    name: Playacar Beach
    localName: Playa Playacar
    category: beaches
    kind: beach
    lat: 20.6140
    lon: -87.0815
    wide: true
    address: South of the Cozumel ferry pier
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      South of the ferry pier the bars give way to private villas and then a line of large
      all-inclusive hotels, and the sand becomes softer and much less crowded. Although Playacar is
      a gated estate, the shore is public and you can walk along it for a couple of kilometres.
      There is little shade, and the loungers and bars are for hotel guests only.
    highlights:
      - The long walk south at the water's edge
      - Small Maya ruins among the villas behind
    tips:
      - Walk in along the sand from the pier, and bring water and an umbrella.
  - id: playa-del-carmen-punta-esmeralda
    name: Punta Esmeralda
    category: beaches
    kind: beach
    lat: 20.6478
    lon: -87.0505
    wide: true
    address: Northern end of Quinta Avenida, Colosio
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: 'Mo-Su 07:00-18:00'
    stepFree: partial
    description: >-
      At the northern edge of town a freshwater spring wells up just behind the beach and runs
      across the sand to the sea, forming a cool, clear pool shallow enough for toddlers. Local
      families come with cool boxes and stay all day. There are lifeguards and a fringe of mangrove
      but no beach clubs, and it feels far removed from the resort strip.
    highlights:
      - The spring-fed pool
      - Pelicans fishing off the point
    tips:
      - Bring food and shade; Sundays are very busy.
  - id: playa-del-carmen-xpu-ha-beach
    name: Xpu-Ha Beach
    localName: Playa Xpu-Ha
    category: beaches
    kind: beach
    lat: 20.4715
    lon: -87.2580
    wide: true
    address: Highway 307, south of Puerto Aventuras
    visitMinutes: 210
    popularity: 3
    paid: true
    price: 100
    hours: 'Mo-Su 09:00-18:00'
    stepFree: none
    description: >-
      Half an hour down the coast, sandy tracks lead off the highway to a broad, gently curving bay
      that looks the way people hope the Caribbean will. The sand is white, the water shelves
      slowly and the buildings are mostly low beach clubs and small hotels. It is a better swimming
      beach than any in town, with paddleboards for hire and fried fish for lunch.
    highlights:
      - Swimming in the shallow bay
      - The quieter ends of the beach
    tips:
      - The fee is for crossing private land, and is paid in cash.
      - Tulum-bound colectivos stop at the turning.
  - id: playa-del-carmen-akumal-bay
    name: Akumal Bay
    localName: Bahía de Akumal
    category: beaches
    kind: beach
    lat: 20.3950
    lon: -87.3145
    wide: true
    address: Akumal, Highway 307
    visitMinutes: 180
    popularity: 4
    paid: true
    price: 140
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      The name means place of turtles, and green turtles graze the seagrass of this sheltered,
      palm-lined bay all year, often in water only a few metres deep. Their popularity has brought
      strict rules: the main feeding area can be entered only with a licensed guide and a life
      jacket, along a roped circuit. Sightings are very likely, and the beach is a good one in its
      own right.
    highlights:
      - Green turtles feeding
      - Stingrays over the sand
    tips:
      - Come early, when the water is clearest; the guided snorkel costs extra.
      - Turtle tours pause on some days and months to rest the bay.
  - id: playa-del-carmen-xcaret
    name: Xcaret Park
    localName: Parque Xcaret
    category: family
    kind: funfair
    lat: 20.5809
    lon: -87.1197
    wide: true
    address: Highway 307, km 282
    visitMinutes: 480
    popularity: 5
    paid: true
    price: 2500
    hours: 'Mo-Su 08:30-22:00'
    stepFree: partial
    website: https://www.xcaret.com
    description: >-
      Part water park, part zoo and part celebration of Mexico, Xcaret is built round a rocky inlet
      that was once a Maya port. You float along underground rivers in a life jacket, walk through
      an aviary and a butterfly house, and finish with a two-hour show of history, music and dance
      performed by some three hundred people. It is expensive and polished, and needs a whole day.
    highlights:
      - The underground rivers
      - The evening show
      - The aviary
    tips:
      - Booking online in advance is cheaper.
      - Arrive late in the morning if children are to last until the show.
  - id: playa-del-carmen-xplor
    name: Xplor Park
    localName: Parque Xplor
    category: family
    kind: cave
    lat: 20.5935
    lon: -87.1260
    wide: true
    address: Highway 307, km 282
    visitMinutes: 360
    popularity: 3
    paid: true
    price: 2700
    hours: 'Mo-Sa 09:00-17:00; Su off'
    stepFree: none
    website: https://www.xplor.travel
    description: >-
      Xcaret's more energetic neighbour issues everyone with a helmet and sends them round a set of
      circuits above and below the forest. Zip lines run between tall towers and end with a splash,
      amphibious buggies grind through flooded caves, and you swim or paddle a raft by hand beneath
      stalactites. A buffet lunch is included. It suits teenagers and active adults better than
      small children.
    highlights:
      - The zip lines with water landings
      - The stalactite river swim
    tips:
      - Wear water shoes and do the zip lines first.
      - Height and weight limits apply, and drivers must be 18.
  - id: playa-del-carmen-rio-secreto
    name: Río Secreto
    category: nature
    kind: cave
    lat: 20.5880
    lon: -87.1350
    wide: true
    address: Highway 307, km 283.5
    visitMinutes: 210
    popularity: 4
    paid: true
    price: 1800
    hours: 'Mo-Su 09:00-17:00'
    stepFree: none
    website: https://www.riosecreto.com
    description: >-
      Small groups in wetsuits and head torches follow a guide for about a kilometre through a
      half-flooded cave system, wading and swimming between thousands of stalactites. The caves
      have been left close to their natural state, and at one point all lamps are switched off so
      that you float in complete darkness. It is the best way for non-divers to see what lies under
      the Yucatán.
    highlights:
      - Chambers reflected in still, clear water
      - The minute of total darkness
    tips:
      - Visits are by booked tour, with equipment and lunch included.
      - Your own camera is not allowed, and the official photographs are dear.
  - id: playa-del-carmen-cenote-azul
    name: Cenote Azul
    category: nature
    kind: baths
    lat: 20.4905
    lon: -87.2500
    address: Highway 307, south of Puerto Aventuras
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 200
    hours: 'Mo-Su 08:30-17:00'
    stepFree: none
    description: >-
      Unlike the region's cave cenotes, this one lies open to the sky, a group of clear freshwater
      pools among rocks and low forest a short path from the highway. Much of it is shallow enough
      for children, while a ledge about three metres high gives a jump into the deep end. Small
      fish nibble at any foot that keeps still. It is a good alternative on seaweed days.
    highlights:
      - The jump from the ledge
      - Snorkelling over the pale rocks
    tips:
      - Arrive at opening and avoid weekends.
      - Sun cream is not allowed in the water; bring cash and water shoes.
  - id: playa-del-carmen-cozumel
    name: Cozumel
    localName: Isla Cozumel
    aliases:
      - San Miguel de Cozumel
    category: nature
    kind: boat
    lat: 20.5115
    lon: -86.9500
    wide: true
    address: San Miguel ferry pier, Cozumel
    visitMinutes: 360
    popularity: 4
    paid: true
    price: 650
    hours: 'Mo-Su 08:00-21:00'
    stepFree: partial
    description: >-
      The flat island on the horizon is about forty minutes away by passenger ferry. Its sheltered
      west coast has some of the clearest water and best drift diving in the Caribbean, and snorkel
      boats run to the Palancar and Colombia reefs and the starfish shallows of El Cielo. The port,
      San Miguel, is busy with cruise passengers, while the windy east coast is almost empty.
    highlights:
      - Snorkelling on Palancar reef
      - The sandbank at El Cielo
      - The east coast road
    tips:
      - The price is for the return ferry; boat trips are extra.
      - The crossing can be rough, and check the time of the last boat.
  - id: playa-del-carmen-calle-12
    name: Calle 12
    category: nightlife
    kind: bars
    lat: 20.6262
    lon: -87.0715
    wide: true
    address: Calle 12 Norte, between Avenida 10 and the beach
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: 'Mo-Su 21:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      The town's clubs are packed into two blocks where Calle 12 crosses Fifth Avenue, most of them
      open-fronted and competing at full volume. The music is reggaeton and chart dance, the crowd
      young and on holiday. On the corner of Avenida 10, Coco Bongo puts on acrobats and tribute
      acts over an open bar. Nothing much happens before eleven, and light sleepers should stay
      well away.
    highlights:
      - The show at Coco Bongo
      - Roof bars in the surrounding blocks
    tips:
      - Check each bill, watch your drink and agree taxi fares before getting in.
  - id: playa-del-carmen-avenida-30-taquerias
    name: Avenida 30 taquerías
    category: food
    kind: restaurants
    lat: 20.6300
    lon: -87.0775
    wide: true
    address: Avenida 30, around Avenida Constituyentes
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Su 13:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      Five blocks inland from the tourist strip, this busy, unlovely avenue is where people who
      live in Playa go to eat. Great cones of marinated pork turn in front of open flames, and are
      sliced onto tortillas with a flick of pineapple. Other places do charcoal chicken, seafood
      cocktails and fruit ices. Tables are plastic, service is fast and the bill is a fraction of
      Fifth Avenue's.
    highlights:
      - Tacos al pastor from the spit
      - A fruit paleta afterwards
    tips:
      - Bring pesos, and taste the habanero salsa before pouring it.
  - id: playa-del-carmen-avenida-juarez-food-carts
    name: Avenida Juárez food carts
    category: food
    kind: market
    lat: 20.6238
    lon: -87.0775
    wide: true
    address: Avenida Benito Juárez, near Avenida 15
    visitMinutes: 35
    popularity: 2
    paid: false
    hours: 'Mo-Su 07:00-12:00'
    stepFree: partial
    description: >-
      Each morning carts line up a short walk from the bus station to feed hotel staff and builders
      on their way to work. The speciality is cochinita pibil, the Yucatán's slow-cooked pork
      stained red with achiote, served in tacos or a soft roll with pickled onion. Others sell
      carnitas, tamales and fresh juice. You eat standing up, pay in coins, and find the best has
      gone by late morning.
