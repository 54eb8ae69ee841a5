id: malaga
name: Málaga
countryCode: ES
lat: 36.7206
lon: -4.4211
timeZone: Europe/Madrid
summary: Picasso's birthplace pairs Moorish forts and good museums with city beaches and mild winters.
signatureId: malaga-alcazaba
roomPrices: { backpacker: 60, comfort: 135, luxury: 360 }
districts:
  - { name: Centro Histórico, lat: 36.7213, lon: -4.4210 }
  - { name: Soho, lat: 36.7160, lon: -4.4235 }
  - { name: La Malagueta, lat: 36.7195, lon: -4.4105 }
  - { name: La Merced, lat: 36.7245, lon: -4.4170 }
  - { name: El Perchel, lat: 36.7140, lon: -4.4290 }
  - { name: Pedregalejo, lat: 36.7225, lon: -4.3765 }
attractions:
  - id: malaga-alcazaba
    name: Alcazaba
    localName: Alcazaba de Málaga
    aliases: [Alcazaba of Málaga]
    category: history
    kind: castle
    lat: 36.7212
    lon: -4.4160
    address: Calle Alcazabilla 2
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 7
    hours: 'Apr-Oct 09:00-20:00; Nov-Mar 09:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://alcazabaygibralfaro.malaga.eu
    description: >-
      Málaga's Muslim rulers built this fortified palace in the eleventh century, reusing columns
      from the Roman theatre at its foot. The path doubles back through one defensive gate after
      another, between orange trees and channels of running water, to a set of small restored
      courtyards at the top. It lacks the Alhambra's decoration, but also its queues, and the
      harbour is in view most of the way.
    highlights:
      - The triple horseshoe arches of the palace
      - Roman columns built into the gates
    tips:
      - A joint ticket covers Gibralfaro Castle
      - A lift on Calle Guillén Sotelo avoids most of the climb
    wikidata: Q3127243
  - id: malaga-gibralfaro-castle
    name: Gibralfaro Castle
    localName: Castillo de Gibralfaro
    category: viewpoints
    kind: castle
    lat: 36.7234
    lon: -4.4110
    address: Camino de Gibralfaro 11
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 7
    hours: 'Apr-Oct 09:00-20:00; Nov-Mar 09:00-18:00; Jan 01,Dec 25 off'
    stepFree: none
    website: https://alcazabaygibralfaro.malaga.eu
    description: >-
      This fourteenth-century castle was added to protect the Alcazaba from the hill above, and
      held out for three months against Ferdinand and Isabella in 1487. Little remains inside
      except pines, a well and a powder store with a small military display. The point is the
      complete circuit of ramparts, from which you look down into the bullring and, on very clear
      days, across to Africa.
    highlights:
      - The rampart walk
      - The free viewpoint on the path below
    tips:
      - The walk up is steep and exposed, so take bus 35 in hot weather
      - There is no direct way through from the Alcazaba
  - id: malaga-picasso-museum
    name: Picasso Museum Málaga
    localName: Museo Picasso Málaga
    category: museums
    kind: gallery
    lat: 36.7217
    lon: -4.4186
    address: Calle San Agustín 8
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 13
    hours: 'Mar-Jun,Sep,Oct 10:00-19:00; Jul,Aug 10:00-20:00; Nov-Feb 10:00-18:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: full
    website: https://www.museopicassomalaga.org
    description: >-
      Picasso left Málaga at the age of nine, and this museum, founded on gifts from his
      daughter-in-law and grandson, brought him back in 2003. The works are those he kept or gave
      to his family, so there are few famous images but a good spread of every period, including
      sculpture and ceramics. They hang around the courtyard of a sixteenth-century palace, a few
      minutes from his birthplace.
    highlights:
      - Portraits of his partners and children
      - Phoenician walls in the basement
    tips:
      - Book a timed ticket
      - The last two hours on Sunday are free
    wikidata: Q1368396
  - id: malaga-cathedral
    name: Málaga Cathedral
    localName: Catedral de la Encarnación
    aliases: [La Manquita]
    category: architecture
    kind: church
    lat: 36.7200
    lon: -4.4198
    address: Calle Molina Lario 9
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Fr 10:00-20:00; Nov-Mar Mo-Fr 10:00-18:00; Sa 10:00-18:00; Su 14:00-18:00'
    stepFree: partial
    website: https://malagacatedral.com
    description: >-
      Locals call it La Manquita, the one-armed lady, because the money ran out in 1782 with the
      second tower still a stump. The interior is Renaissance in style and remarkably tall, roofed
      with rows of shallow carved domes. Its glory is the choir, where the sculptor Pedro de Mena
      carved some forty saints in the seventeenth century, each with a face you might meet in the
      street.
    highlights:
      - Pedro de Mena's choir stalls
      - The twin eighteenth-century organs
    tips:
      - Roof visits have been suspended for building work, so check before counting on one
    wikidata: Q1582758
  - id: malaga-roman-theatre
    name: Roman Theatre
    localName: Teatro Romano
    category: history
    kind: ruins
    lat: 36.7212
    lon: -4.4169
    address: Calle Alcazabilla
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Tu-Sa 10:00-18:00; Su 10:00-16:00; Jan 01,Jan 06,May 01,Dec 25 off'
    stepFree: partial
    description: >-
      Nobody knew this theatre was here until 1951, when workmen laying out a garden struck its
      seats. Built under Augustus and used for about three centuries, it later became a
      fish-salting works and then a quarry for the Alcazaba directly above. You can sit on the
      tiers and walk past the stage in a few minutes, or see nearly all of it from the street.
    highlights:
      - The theatre and fortress in one view
      - Fish-sauce vats under a glass pyramid in the street
    tips:
      - Pass by again after dark, when it is floodlit
  - id: malaga-atarazanas-market
    name: Atarazanas Market
    localName: Mercado Central de Atarazanas
    category: food
    kind: market
    lat: 36.7184
    lon: -4.4240
    address: Calle Atarazanas 10
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: 'Mo-Sa 08:00-15:00'
    stepFree: full
    description: >-
      The marble horseshoe arch at the entrance once led into a Moorish shipyard, when the sea came
      up this far. Behind it is a nineteenth-century iron hall with a huge stained-glass window of
      the city's monuments. Stalls sell fried almonds, muscatel raisins, local mangoes and
      glistening anchovies, and from noon the bars around the edge fry and grill seafood for a
      noisy standing crowd.
    highlights:
      - The stained-glass window
      - Fried anchovies and prawn skewers
    tips:
      - There is little fresh fish on Mondays
  - id: malaga-malagueta-beach
    name: La Malagueta Beach
    localName: Playa de la Malagueta
    category: beaches
    kind: beach
    lat: 36.7180
    lon: -4.4085
    wide: true
    address: Paseo Marítimo Pablo Ruiz Picasso
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Fifteen minutes' walk from the cathedral, just beyond the port, the main city beach runs for
      over a kilometre in front of a wall of apartment blocks. The sand is imported, greyish and
      rather coarse, and no one would call it wild. It does have everything needed for an easy
      afternoon, including sunbeds, showers, islands of grass under palm trees, and beach
      restaurants grilling fish.
    highlights:
      - The big Malagueta sign
      - Sardines at a beach restaurant
    tips:
      - The sand gets too hot for bare feet in summer
  - id: malaga-pedregalejo-beach
    name: Pedregalejo Beach
    localName: Playas de Pedregalejo
    category: beaches
    kind: beach
    lat: 36.7205
    lon: -4.3750
    wide: true
    address: Paseo Marítimo el Pedregal
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Four kilometres east of the centre, breakwaters divide the shore of this old fishing quarter
      into a string of small, shallow coves that are good for children. Low cottages line the
      traffic-free promenade, and nearly every one is a fish restaurant. Outside each stands a boat
      filled with sand, where sardines are threaded on canes and roasted beside an olive-wood fire.
    highlights:
      - A skewer of sardines, called an espeto
      - Sunset at the old Baños del Carmen
    tips:
      - Take bus 11 or cycle along the seafront
      - Sardines are fattest from May to August
  - id: malaga-misericordia-beach
    name: La Misericordia Beach
    localName: Playa de la Misericordia
    category: beaches
    kind: beach
    lat: 36.6895
    lon: -4.4410
    wide: true
    address: Paseo Marítimo Antonio Banderas
    visitMinutes: 150
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      West of the port, a few preserved factory chimneys mark what used to be Málaga's industrial
      shore. It is now a long, wide beach of dark sand used mostly by local families, with
      playgrounds, a cycle path and more room than La Malagueta. In summer, mind your towel when
      the fast ferry from Melilla comes in, as its wake can send a sudden set of waves up the sand.
  - id: malaga-muelle-uno
    name: Muelle Uno
    category: shopping
    kind: harbour
    lat: 36.7168
    lon: -4.4135
    wide: true
    address: Puerto de Málaga
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-24:00'
    stepFree: full
    website: https://www.muelleuno.com
    description: >-
      Málaga opened its port to walkers in 2011, and this quay of shops and restaurants is now the
      standard evening stroll. You reach it under a long white pergola that ripples like a fish's
      backbone, and continue past the yachts to the lighthouse of 1817. The businesses are mostly
      unremarkable, but the view back over the water to the cathedral and the two forts is not.
    highlights:
      - The Palmeral de las Sorpresas pergola
      - La Farola lighthouse at sunset
    tips:
      - Hour-long boat trips round the bay leave from the quay
  - id: malaga-centre-pompidou
    name: Centre Pompidou Málaga
    category: museums
    kind: gallery
    lat: 36.7189
    lon: -4.4130
    address: Pasaje Doctor Carrillo Casaux, Muelle Uno
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 9
    hours: 'We-Mo 09:30-20:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://centrepompidou-malaga.eu
    description: >-
      A glass cube, chequered in bright colours by Daniel Buren, marks the corner of the harbour
      where the Paris museum runs its Spanish branch. The galleries lie underneath and show a
      themed selection of twentieth-century and recent art from the parent collection, changed
      every year or two. Expect a few big names among installations and video, in a display compact
      enough to see before lunch.
    highlights:
      - Coloured light falling through the cube
      - The long-running display from Paris
    tips:
      - Free on Sundays from 16:00
      - It closes briefly between displays
  - id: malaga-carmen-thyssen-museum
    name: Carmen Thyssen Museum
    localName: Museo Carmen Thyssen Málaga
    category: museums
    kind: gallery
    lat: 36.7214
    lon: -4.4229
    address: Calle Compañía 10
    visitMinutes: 70
    popularity: 3
    paid: true
    price: 12
    hours: 'Tu-Su 10:00-20:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: full
    website: https://www.carmenthyssenmalaga.org
    description: >-
      Baroness Thyssen's collection of nineteenth-century Spanish painting fills a Renaissance
      mansion just off the main square. This is Andalusia as Romantic travellers wished it to be,
      with bandits, fairs, flirtations at barred windows and dancers in inn yards. The upper floors
      move on to Sorolla's sunlight and the brooding women of Julio Romero de Torres. It is
      undemanding, and more enjoyable than its subject may sound.
    highlights:
      - Romero de Torres's La Buenaventura
      - Zurbarán's Saint Marina
    tips:
      - Free on Sundays from 16:00
  - id: malaga-calle-larios
    name: Calle Larios
    localName: Calle Marqués de Larios
    category: shopping
    kind: street
    lat: 36.7195
    lon: -4.4215
    wide: true
    address: Centro Histórico
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Cut through the old town in 1891, Málaga's main street is paved in polished marble and lined
      with matching blocks whose corners are all rounded. The shops are mostly familiar chains, but
      it serves as the city's stage: awnings shade it in summer, processions fill it in Holy Week,
      and a vast arcade of lights draws crowds every night in December.
    highlights:
      - Plaza de la Constitución at the top
      - Nougat ice cream at Casa Mira
    tips:
      - Come at about 20:00 to join the evening stroll
  - id: malaga-plaza-de-la-merced
    name: Plaza de la Merced and Calle Granada
    category: nightlife
    kind: bars
    lat: 36.7234
    lon: -4.4176
    wide: true
    address: Plaza de la Merced
    visitMinutes: 100
    popularity: 3
    paid: false
    hours: '18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Picasso was born on a corner of this jacaranda-shaded square, and sits in bronze on one of
      its benches. Terraces along the north side fill from early evening, after which the crowd
      drifts down winding Calle Granada to the late bars around Plaza de Uncibay. On the way is El
      Pimpi, a rambling bodega where famous guests sign the barrels and the drink to order is sweet
      Málaga wine.
    highlights:
      - A glass of moscatel among the barrels
      - Roof bars facing the floodlit Alcazaba
    tips:
      - Clubs do not fill until well after midnight
  - id: malaga-el-palo
    name: El Palo Seafront
    localName: El Palo
    category: food
    kind: restaurants
    lat: 36.7188
    lon: -4.3600
    wide: true
    address: Paseo Marítimo de El Palo
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: 'Mo-Su 12:30-16:30,20:00-23:30'
    stepFree: partial
    description: >-
      Beyond Pedregalejo the promenade continues into a plainer working neighbourhood, where
      Malagueños come for the cheapest good fish in the city. Tables have paper cloths, and the
      order is fried anchovies, squid, clams and roast pepper salad. At the far end, in the
      cavernous El Tintero, there is no ordering at all: waiters walk past shouting out what they
      carry, and you wave for what you want.
  - id: malaga-la-concepcion-garden
    name: La Concepción Botanical Garden
    localName: Jardín Botánico-Histórico La Concepción
    category: nature
    kind: garden
    lat: 36.7615
    lon: -4.4255
    wide: true
    address: Camino del Jardín Botánico 3
    visitMinutes: 105
    popularity: 2
    paid: true
    price: 5.2
    hours: 'Apr-Sep Tu-Su 09:30-19:30; Oct-Mar Tu-Su 09:30-16:30; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://laconcepcion.malaga.eu
    description: >-
      A wealthy couple began planting this estate on the northern edge of town in 1855, and the
      frost-free climate has turned it into something like a jungle. Paths lead beneath giant figs,
      palms and bamboo to waterfalls, a small Doric temple and a tiled lookout facing the
      cathedral. The great iron arbour of wisteria flowers for a few weeks around the end of March.
