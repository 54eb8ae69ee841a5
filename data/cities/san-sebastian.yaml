id: san-sebastian
name: San Sebastián
countryCode: ES
lat: 43.3205
lon: -1.9835
timeZone: Europe/Madrid
summary: A Belle Époque resort on a shell-shaped Basque bay, where the bar snacks are reason enough to come.
signatureId: san-sebastian-la-concha-beach
roomPrices: { backpacker: 80, comfort: 180, luxury: 480 }
districts:
  - { name: Parte Vieja, lat: 43.3235, lon: -1.9848 }
  - { name: Centro, lat: 43.3180, lon: -1.9825 }
  - { name: Gros, lat: 43.3235, lon: -1.9740 }
  - { name: Antiguo, lat: 43.3125, lon: -2.0040 }
  - { name: Egia, lat: 43.3170, lon: -1.9735 }
attractions:
  - id: san-sebastian-la-concha-beach
    name: La Concha Beach
    localName: Playa de la Concha
    aliases: [Kontxa]
    category: beaches
    kind: beach
    lat: 43.3168
    lon: -1.9880
    wide: true
    address: Paseo de la Concha
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Two green headlands and an island shelter this curve of fine sand, well over a kilometre
      long, so the water is usually calm enough for a proper swim. Spain's royal family summered
      here, which explains the white ironwork railing, the ornate lamps and the grand hotels
      behind. The tide makes a great difference: at its highest, much of the beach disappears and
      sunbathers retreat to the wall.
    highlights:
      - The promenade and its white railing
      - Swimming to the rafts in summer
    tips:
      - Check the tide table before settling down
      - Lockers and showers are under the promenade
  - id: san-sebastian-zurriola-beach
    name: Zurriola Beach
    localName: Playa de la Zurriola
    category: beaches
    kind: beach
    lat: 43.3267
    lon: -1.9755
    wide: true
    address: Avenida de la Zurriola, Gros
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      East of the river mouth, Zurriola faces the open Bay of Biscay and gets the waves that La
      Concha is spared. Surfers pad through the streets of Gros in wetsuits all year, and several
      schools give lessons and hire out boards. The crowd is younger and less formal. At one end
      stand the two tilted glass blocks of the Kursaal, home of the September film festival.
    highlights:
      - A surf lesson
      - Sunset from the sea wall at Sagüés
    tips:
      - Currents can be strong, so swim between the flags
  - id: san-sebastian-ondarreta-beach
    name: Ondarreta Beach
    localName: Playa de Ondarreta
    category: beaches
    kind: beach
    lat: 43.3165
    lon: -2.0035
    wide: true
    address: Paseo de Ondarreta
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A rocky spur below Miramar Palace divides this shorter, deeper beach from La Concha. It is
      the choice of local families, who rent the blue and white striped tents for the season, and
      it keeps more dry sand at high water. Gardens and villas lie behind, with Santa Clara island
      straight ahead. Stones can be exposed at the western end when the tide is out.
    highlights:
      - The rows of striped tents
      - Walking round to La Concha at low tide
    tips:
      - Combine it with the Comb of the Wind and the Igueldo funicular
  - id: san-sebastian-old-town-pintxos
    name: Old Town Pintxo Bars
    localName: Parte Vieja
    aliases: [Alde Zaharra]
    category: food
    kind: restaurants
    lat: 43.3236
    lon: -1.9850
    wide: true
    address: Calle 31 de Agosto and Calle Fermín Calbetón
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: 'Mo-Su 12:00-15:30,18:30-23:30'
    evening: true
    stepFree: partial
    description: >-
      Rebuilt on a tight grid after British and Portuguese troops burnt it in 1813, the old town
      now has a bar behind almost every door. Counters are loaded with cold snacks, but the best
      things are cooked to order from the blackboard: veal cheek, grilled prawns, wild mushrooms
      with egg yolk. Have one or two with a glass of sharp txakoli, then move along.
    highlights:
      - A gilda of olive, anchovy and pickled pepper
      - Burnt cheesecake at La Viña
    tips:
      - Ask each bar for its speciality
      - Many close on Sunday evening and Monday
  - id: san-sebastian-monte-igueldo
    name: Monte Igueldo
    localName: Igeldo
    category: viewpoints
    kind: cablecar
    lat: 43.3195
    lon: -2.0068
    address: Plaza del Funicular 4
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 5
    hours: 'Apr-Sep 10:00-21:00; Oct-Mar 11:00-18:00'
    stepFree: partial
    website: https://www.monteigueldo.es
    description: >-
      Red wooden funicular cars have been climbing the western headland since 1912. At the top is
      the view on every postcard, with the whole bay, the island and the mountains behind laid out
      below. Sharing the summit is an endearingly antique amusement park, including a little boat
      ride along the cliff and a scenic railway whose brakeman travels with the passengers.
    highlights:
      - The bay from the terrace
      - The 1928 Montaña Suiza roller coaster
    tips:
      - Rides cost extra and run mainly at weekends and in summer
      - The funicular may close on winter Wednesdays
  - id: san-sebastian-monte-urgull
    name: Monte Urgull
    category: nature
    kind: hill
    lat: 43.3252
    lon: -1.9890
    wide: true
    address: Above the old town
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'May-Sep 08:00-21:00; Oct-Apr 08:00-19:30'
    stepFree: none
    description: >-
      The wooded hill behind the old town was a fortress for eight centuries, and its paths wind up
      through gateways and gun batteries to the castle of La Mota, topped by a twelve-metre statue
      of Christ. The climb takes about twenty-five minutes, with the bay appearing between the
      trees. On the seaward slope, mossy graves of British soldiers from the Carlist wars lie among
      the rocks.
    highlights:
      - The view from the castle
      - The English Cemetery
    tips:
      - Paths start by the basilica, the aquarium and San Telmo Museum
  - id: san-sebastian-comb-of-the-wind
    name: Comb of the Wind
    localName: Peine del Viento
    aliases: [Haizearen Orrazia]
    category: viewpoints
    kind: monument
    lat: 43.3218
    lon: -2.0057
    address: Paseo Eduardo Chillida
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Where the promenade runs out under Monte Igueldo, the local sculptor Eduardo Chillida fixed
      three great claws of rusting steel into the rocks in 1977. The stepped granite terrace in
      front is part of the work, and has holes through which the swell forces sudden blasts of air
      and spray. In calm weather it is a contemplative spot; in a big sea it is thrilling.
    highlights:
      - Waves breaking around the sculptures
      - The blowholes in the pavement
    tips:
      - Come at high tide
      - Access is closed in storms
    wikidata: Q1187408
  - id: san-sebastian-san-telmo-museum
    name: San Telmo Museum
    localName: San Telmo Museoa
    category: museums
    kind: museum
    lat: 43.3248
    lon: -1.9853
    address: Plaza Zuloaga 1
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 10
    hours: 'Tu-Su 10:00-19:00; Jan 01,Jan 20,Dec 25 off'
    stepFree: full
    website: https://www.santelmomuseoa.eus
    description: >-
      A sixteenth-century Dominican friary, with a modern wing of perforated metal pressed against
      the hillside, holds the fullest account of Basque society you will find. Disc-shaped
      gravestones, whaling gear and women's horned headdresses lead on to factories, dictatorship
      and protest songs. The former church is lined with huge sepia and gold canvases by Josep
      Maria Sert. It is the obvious answer to one of the town's many wet days.
    highlights:
      - Sert's paintings in the church
      - The Renaissance cloister
    tips:
      - Entry is free on Tuesdays
      - Take the audio guide, as labels are mainly in Basque and Spanish
    wikidata: Q3329346
  - id: san-sebastian-aquarium
    name: San Sebastián Aquarium
    localName: Aquarium Donostia
    category: family
    kind: aquarium
    lat: 43.3228
    lon: -1.9925
    address: Plaza Carlos Blasco de Imaz 1
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 14
    hours: 'Mo-Su 10:00-19:00; Jan 20,Dec 25 off'
    stepFree: full
    website: https://aquariumss.com
    description: >-
      At the far end of the fishing harbour, this aquarium of 1928 begins as a museum of Basque
      seafaring, with ship models and the skeleton of a right whale killed off this coast in 1878.
      Downstairs, a clear tunnel leads through the main tank, among sand tiger sharks, rays and
      turtles. It is modest in size, which suits small children, and the walk there passes the
      harbour's fish restaurants.
    highlights:
      - The underwater tunnel
      - The whale skeleton
    tips:
      - It stays open later in summer and at weekends
  - id: san-sebastian-santa-clara-island
    name: Santa Clara Island
    localName: Isla de Santa Clara
    category: nature
    kind: boat
    lat: 43.3215
    lon: -1.9985
    wide: true
    address: Boats from the fishing harbour
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 5
    hours: 'Jun-Sep 10:00-20:00'
    stepFree: none
    website: https://motorasdelaisla.com
    description: >-
      In summer a small ferry crosses every half hour to the steep green islet in the middle of the
      bay. There is a bar, a scrap of beach that appears at low tide, and a path up through the
      trees to picnic tables and a lighthouse. The sculptor Cristina Iglesias has hollowed out the
      keeper's house to hold a bronze sea cave, through which water surges.
    highlights:
      - The town seen from the water
      - Hondalea, the sculpture in the lighthouse
    tips:
      - Reserve ahead to go inside the lighthouse
      - Note the time of the last boat back
  - id: san-sebastian-miramar-palace
    name: Miramar Palace Gardens
    localName: Palacio de Miramar
    aliases: [Miramar Palace]
    category: nature
    kind: garden
    lat: 43.3148
    lon: -1.9985
    address: Paseo de Miraconcha 48
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Mo-Su 08:00-21:00'
    stepFree: partial
    description: >-
      Queen Regent María Cristina had an English architect design her summer house, so a brick and
      half-timbered country mansion of 1893 now presides over a Basque bay. The building is used
      for courses and events and is not normally open. Its lawns are, however, and they roll down
      between beds of hydrangeas to a point between the two beaches, directly facing the island.
    highlights:
      - The view from the front lawn
      - The painted pedestrian tunnel underneath
    tips:
      - It makes a good picnic stop on the walk round the bay
    wikidata: Q2701401
  - id: san-sebastian-la-bretxa-market
    name: La Bretxa Market
    localName: Mercado de la Bretxa
    category: food
    kind: market
    lat: 43.3232
    lon: -1.9825
    address: Alameda del Boulevard 3
    visitMinutes: 40
    popularity: 2
    paid: false
    hours: 'Mo-Fr 08:00-20:00; Sa 08:00-15:00'
    stepFree: partial
    description: >-
      Named after the breach through which besiegers stormed the walls, this market supplies many
      of the town's restaurants and private cooking clubs. Farmers sell beans, peppers and
      Idiazabal cheese, while the fish counters set out hake, spider crabs and salt cod with a
      jeweller's care. The stalls share the site with an ordinary shopping centre, so come in the
      morning and head straight for the food.
  - id: san-sebastian-gros
    name: Gros
    category: nightlife
    kind: bars
    lat: 43.3235
    lon: -1.9755
    wide: true
    address: Calle Zabaleta and Calle Peña y Goñi
    visitMinutes: 100
    popularity: 3
    paid: false
    hours: '18:00-01:00'
    evening: true
    stepFree: full
    description: >-
      When the old town is too full of visitors, locals cross the Zurriola bridge to the grid of
      streets behind the surf beach. Its bars do inventive pintxos, craft beer and large gin and
      tonics, and the crowd stands outside in all weathers. Thursday is the big night, when many
      places offer a drink and a snack together for a few euros, a custom called pintxo-pote.
    highlights:
      - Thursday's pintxo-pote
      - The Kursaal lit up after dark
    tips:
      - Start with sunset on the sea wall
  - id: san-sebastian-santa-maria-basilica
    name: Basilica of Saint Mary of the Chorus
    localName: Basílica de Santa María del Coro
    category: architecture
    kind: church
    lat: 43.3240
    lon: -1.9867
    address: Calle 31 de Agosto 46
    visitMinutes: 25
    popularity: 2
    paid: true
    stepFree: partial
    description: >-
      Closing the view up Calle Mayor is a deep, scooped portal of golden sandstone, with Saint
      Sebastian writhing among his arrows above the door. Merchants grown rich on Venezuelan cocoa
      helped to pay for the church, which was finished in 1774 and survived the fire of 1813.
      Inside is an alabaster cross by Chillida. Turn round on the steps and the cathedral spire
      lines up exactly, a kilometre away.
    wikidata: Q2842138
  - id: san-sebastian-chillida-leku
    name: Chillida Leku
    category: museums
    kind: garden
    lat: 43.2790
    lon: -1.9990
    address: Barrio Jauregui 66, Hernani
    visitMinutes: 105
    popularity: 3
    paid: true
    price: 14
    hours: 'Th-Mo 10:00-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.museochillidaleku.com
    description: >-
      Eduardo Chillida spent years turning a meadow outside Hernani into a home for his work. Some
      forty sculptures in steel and granite, the largest weighing many tonnes, stand among beeches
      and oaks where you can walk around and into them. Smaller pieces in alabaster and clay occupy
      a sixteenth-century farmhouse, which he emptied to expose its timber frame. It is about
      twenty minutes from town by bus.
    highlights:
      - The Zabalaga farmhouse
      - The nine-metre Buscando la Luz
    tips:
      - Wear shoes for wet grass
      - Hours are longer in summer and it may close for part of January
