id: seville
name: Seville
countryCode: ES
lat: 37.3886
lon: -5.9953
timeZone: Europe/Madrid
summary: Moorish courtyards, a giant cathedral and flamenco, in streets that smell of orange blossom each spring.
signatureId: seville-cathedral
roomPrices: { backpacker: 55, comfort: 130, luxury: 380 }
districts:
  - { name: Santa Cruz, lat: 37.3858, lon: -5.9890 }
  - { name: El Arenal, lat: 37.3862, lon: -5.9972 }
  - { name: Alfalfa, lat: 37.3907, lon: -5.9905 }
  - { name: Triana, lat: 37.3835, lon: -6.0045 }
  - { name: Alameda, lat: 37.3990, lon: -5.9940 }
  - { name: Macarena, lat: 37.4005, lon: -5.9880 }
attractions:
  - id: seville-alcazar
    name: Royal Alcázar
    localName: Real Alcázar
    aliases: [Reales Alcázares]
    category: history
    kind: palace
    lat: 37.3844
    lon: -5.9917
    address: Patio de Banderas
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 15.5
    hours: 'Apr-Sep 09:30-19:00; Oct-Mar 09:30-17:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: partial
    website: https://alcazarsevilla.org
    description: >-
      In the 1360s the Christian king Pedro I hired Muslim craftsmen from Granada and Toledo to
      build him a palace inside Seville's old citadel. They gave him courtyards of lace-like
      plaster, cut tiles and gilded cedar, with Arabic inscriptions in his praise. The royal family
      still uses the upper floor. Leave at least an hour for the walled gardens, with their pools,
      pavilions and peacocks.
    highlights:
      - The Courtyard of the Maidens
      - The golden dome of the Hall of Ambassadors
      - The vaulted baths of María de Padilla
    tips:
      - Book well ahead and bring the ID named on the ticket
      - Enter by the Lion Gate on Plaza del Triunfo
    wikidata: Q498261
  - id: seville-cathedral
    name: Seville Cathedral and Giralda
    localName: Catedral de Sevilla
    aliases: [La Giralda]
    category: architecture
    kind: church
    lat: 37.3859
    lon: -5.9931
    address: Avenida de la Constitución
    visitMinutes: 100
    popularity: 5
    paid: true
    price: 13
    hours: 'Mo-Sa 11:00-18:00; Su 14:30-19:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: partial
    website: https://www.catedraldesevilla.es
    description: >-
      The largest Gothic church in the world was raised in the fifteenth century on the site of the
      great mosque, whose orange-tree courtyard and minaret were too good to pull down. Inside are
      a gilded altarpiece as tall as a block of flats and the tomb of Columbus. The minaret, now
      the Giralda bell tower, is climbed by some thirty-five ramps instead of stairs.
    highlights:
      - The view from the Giralda
      - Columbus's tomb, carried by four heralds
      - The high altarpiece
    tips:
      - Book a timed ticket online
      - Hours change greatly in Holy Week
  - id: seville-plaza-de-espana
    name: Plaza de España
    category: architecture
    kind: square
    lat: 37.3771
    lon: -5.9869
    address: Parque de María Luisa
    visitMinutes: 50
    popularity: 5
    paid: false
    hours: 'Apr-Oct 08:00-24:00; Nov-Mar 08:00-22:00'
    stepFree: partial
    description: >-
      Aníbal González designed this enormous half-circle of brick and painted ceramic as Spain's
      showpiece at the Ibero-American Exposition of 1929. A tower stands at each end, four bridges
      cross a canal, and along the foot of the arcade the provinces each have a tiled alcove with a
      map and a scene from their history. Flamenco buskers often perform in the shade of the
      porticoes.
    highlights:
      - The provincial alcoves
      - Rowing on the canal
      - The view from the upper balconies
    tips:
      - Come early or late, as the square has no shade
    wikidata: Q956018
  - id: seville-santa-cruz
    name: Santa Cruz
    localName: Barrio de Santa Cruz
    category: neighbourhoods
    kind: street
    lat: 37.3855
    lon: -5.9893
    wide: true
    address: East of the cathedral
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This was Seville's Jewish quarter until the massacre of 1391, and its alleys are kept narrow
      to shut out the sun. Tidied up for visitors in the early twentieth century, it is all
      whitewash, ochre trim and iron gates giving glimpses of fern-filled patios. Souvenir shops
      crowd the streets near the cathedral, but a few turns further in you can still find a square
      with only a fountain for company.
    highlights:
      - Plaza de Doña Elvira
      - Callejón del Agua, along the Alcázar wall
      - The Hospital de los Venerables
    tips:
      - The orange trees flower in March and April
  - id: seville-setas
    name: Setas de Sevilla
    aliases: [Metropol Parasol]
    category: viewpoints
    kind: building
    lat: 37.3933
    lon: -5.9919
    address: Plaza de la Encarnación
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 16
    hours: 'Mo-Su 09:30-24:00'
    stepFree: full
    website: https://setasdesevilla.com
    description: >-
      Six giant parasols of latticed timber, finished in 2011 and promptly nicknamed the mushrooms,
      shade a square that was for years a car park. A walkway snakes over the top, about level with
      the city's belfries, and the structure glows with coloured light after dark. Beneath are a
      food market and the Roman houses whose discovery held up the work. Standing underneath costs
      nothing.
    highlights:
      - The rooftop walkway at sunset
      - Roman mosaics in the Antiquarium
    tips:
      - Sunset slots sell out first
      - The Antiquarium has its own ticket and hours
    wikidata: Q3087671
  - id: seville-triana
    name: Triana
    category: neighbourhoods
    kind: street
    lat: 37.3845
    lon: -6.0030
    wide: true
    address: West bank, across the Isabel II bridge
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Across the iron bridge lies the old district of sailors, potters and Roma families, which has
      produced more than its share of flamenco singers and bullfighters and still talks of going
      over to Seville. Tile shops survive around Calle Alfarería, beside a former factory with its
      kilns on show. In the evening, tables line Calle Betis, looking back over the water to the
      Giralda.
    highlights:
      - The Triana Ceramics Centre
      - The church of Santa Ana
      - Calle Betis at dusk
    tips:
      - Tapas are better value in the streets behind the river
  - id: seville-triana-market
    name: Triana Market
    localName: Mercado de Triana
    category: food
    kind: market
    lat: 37.3857
    lon: -6.0036
    address: Plaza del Altozano
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Sa 09:00-17:00; Su 12:00-17:00'
    stepFree: partial
    website: https://mercadodetrianasevilla.com
    description: >-
      At the Triana end of the bridge, this covered market sits on the ruins of the castle where
      the Inquisition had its headquarters. Each stall has its name in painted tiles, over displays
      of Huelva prawns, hams, olives and, in late spring, nets of snails. Bars between them fry
      fish and pour cold beer, so a morning's browsing slides easily into lunch.
    highlights:
      - A paper cone of fried fish
      - The tiled stall signs
    tips:
      - Produce stalls close at about 14:30 and on Sundays, while the bars carry on
  - id: seville-el-arenal
    name: El Arenal Tapas Streets
    localName: El Arenal
    category: food
    kind: restaurants
    lat: 37.3866
    lon: -5.9962
    wide: true
    address: Around Calle García de Vinuesa and Calle Gamazo
    visitMinutes: 100
    popularity: 3
    paid: false
    hours: 'Mo-Su 12:30-16:00,20:00-24:00'
    stepFree: partial
    description: >-
      Between the cathedral and the bullring, the former port quarter has kept a good number of old
      bodegas, with barrels in the corner and bullfight posters browning on the walls. Stand at the
      counter and order a dish at a time: spinach with chickpeas, braised pork cheek, or a toasted
      roll of pringá, the meat left from a stew. Cold manzanilla sherry goes with all of them.
    highlights:
      - The great wine jars at Casa Morales
      - Fried fish sold by weight
    tips:
      - Kitchens reopen at about 20:00
      - Many bars shut on Sunday evenings
  - id: seville-alameda-de-hercules
    name: Alameda de Hércules
    category: nightlife
    kind: bars
    lat: 37.3990
    lon: -5.9939
    wide: true
    address: Alameda de Hércules
    visitMinutes: 100
    popularity: 3
    paid: false
    hours: '18:00-02:00'
    evening: true
    stepFree: full
    description: >-
      A marsh was drained in 1574 to make this long public promenade, and two Roman columns were
      set up at one end bearing Hercules and Julius Caesar. Once the red-light district, it is now
      where younger Sevillians spend the evening. Children play in the fountains until late,
      terraces run the whole length, and the bars range from craft beer and live music to the
      city's main gay venues.
    highlights:
      - The Roman columns
      - More bars on nearby Calle Feria
    tips:
      - It is liveliest after 22:00, from Thursday to Saturday
  - id: seville-casa-de-pilatos
    name: Casa de Pilatos
    aliases: [Pilate's House]
    category: history
    kind: palace
    lat: 37.3903
    lon: -5.9870
    address: Plaza de Pilatos 1
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 12
    hours: 'Mo-Su 09:00-18:00'
    stepFree: partial
    website: https://fundacionmedinaceli.org
    description: >-
      The town palace of the Dukes of Medinaceli mixes Moorish plasterwork with Renaissance ideas
      that an early owner brought home from a pilgrimage through Italy to Jerusalem. Classical
      statues stand in the corners of the main court, and the walls carry one of the finest sets of
      sixteenth-century tiles anywhere. With its two small gardens, it makes an excellent
      substitute if the Alcázar is sold out.
    highlights:
      - The main courtyard
      - The golden dome over the staircase
    tips:
      - The upper floor is not part of the standard ticket
    wikidata: Q1046529
  - id: seville-maria-luisa-park
    name: María Luisa Park
    localName: Parque de María Luisa
    category: nature
    kind: park
    lat: 37.3748
    lon: -5.9885
    wide: true
    address: Paseo de las Delicias
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Apr-Oct 08:00-24:00; Nov-Mar 08:00-22:00'
    stepFree: full
    description: >-
      A princess gave half of her palace gardens to the city in 1893, and the French designer
      Forestier filled them with tiled benches, lily pools and arbours. Tall plane trees and palms
      make this the coolest place in Seville on a hot afternoon. Walk through from Plaza de España
      to Plaza de América at the far end, where white doves mob anyone carrying seed.
    highlights:
      - The monument to the poet Bécquer
      - The Mudéjar Pavilion
      - The Fountain of the Lions
    tips:
      - Four-wheeled pedal carts can be hired by the half hour
  - id: seville-torre-del-oro
    name: Torre del Oro
    aliases: [Tower of Gold]
    category: history
    kind: tower
    lat: 37.3824
    lon: -5.9964
    address: Paseo de Cristóbal Colón
    visitMinutes: 30
    popularity: 3
    paid: true
    price: 3
    hours: 'Mo-Fr 09:30-18:45; Sa,Su 10:30-18:45'
    stepFree: none
    description: >-
      The Almohads built this twelve-sided watchtower in about 1220 to close off the river port,
      only a generation before they lost the city. The name probably comes from the golden gleam of
      its lime and straw coating rather than any treasure. A small naval museum of charts and ship
      models occupies the inside, and a terrace at the top looks along the Guadalquivir and across
      to Triana.
    highlights:
      - The view from the battlements
      - Old prints of the port
    tips:
      - Entry is by a suggested donation
      - River cruises leave from the quay below
    wikidata: Q943873
  - id: seville-maestranza-bullring
    name: Maestranza Bullring
    localName: Plaza de Toros de la Real Maestranza
    category: history
    kind: stadium
    lat: 37.3860
    lon: -5.9984
    address: Paseo de Cristóbal Colón 12
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 10
    hours: 'Mo-Su 09:30-19:00; Dec 25 off'
    stepFree: partial
    website: https://visitaplazadetorosdesevilla.com
    description: >-
      Begun in the eighteenth century and built in stages over more than a hundred years, this
      white and ochre arena came out slightly oval. Visits pass through a museum of paintings,
      posters and embroidered suits to the chapel where matadors pray, and end on the yellow sand.
      Bulls are still killed here from Easter to autumn, so decide for yourself whether to support
      it.
    highlights:
      - Standing in the ring
      - The matadors' chapel
    tips:
      - Visits end early on bullfight days
  - id: seville-fine-arts-museum
    name: Museum of Fine Arts
    localName: Museo de Bellas Artes de Sevilla
    category: museums
    kind: gallery
    lat: 37.3927
    lon: -6.0001
    address: Plaza del Museo 9
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 1.5
    hours: 'Tu-Sa 09:00-21:00; Su 09:00-15:00; Aug Tu-Su 09:00-15:00; Jan 01,Jan 06,May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://www.museosdeandalucia.es
    description: >-
      Paintings taken from Seville's dissolved monasteries in the 1830s were gathered in this
      former convent, arranged around three tiled cloisters. The subjects are overwhelmingly
      religious and the quality very high, since the local painters of the seventeenth century
      included Zurbarán, Murillo and Valdés Leal. The domed church, hung with Murillo's
      altarpieces, is among the handsomest picture galleries in Spain, and it is rarely crowded.
    highlights:
      - Murillo's Virgin of the Napkin
      - Zurbarán's Carthusians at table
    tips:
      - Entry is free for EU citizens
      - Artists sell their work outside on Sunday mornings
    wikidata: Q2163496
  - id: seville-flamenco-dance-museum
    name: Flamenco Dance Museum Show
    localName: Museo del Baile Flamenco
    category: nightlife
    kind: music
    lat: 37.3890
    lon: -5.9913
    address: Calle Manuel Rojas Marcos 3
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 29
    hours: 'Mo-Su 17:00-22:00'
    evening: true
    stepFree: partial
    website: https://museodelbaileflamenco.com
    description: >-
      The dancer Cristina Hoyos founded this museum in an eighteenth-century house, and its covered
      courtyard holds several performances every evening. Each lasts an hour, with a guitarist,
      singers and usually three dancers on a stage close enough for you to feel the footwork
      through your chair. No dinner is served to distract from it. The daytime exhibition of films
      and costumes is a separate, lesser attraction.
    highlights:
      - The dance with a long-trained dress
      - Improvised bulerías at the close
    tips:
      - Shows start at fixed times, typically 17:00, 19:00 and 20:45
      - Book, and arrive early for a front seat
  - id: seville-el-salvador-church
    name: Church of El Salvador
    localName: Iglesia del Divino Salvador
    category: architecture
    kind: church
    lat: 37.3899
    lon: -5.9926
    address: Plaza del Salvador
    visitMinutes: 30
    popularity: 3
    paid: true
    price: 6
    hours: 'Mo-Sa 10:15-17:30'
    stepFree: partial
    website: https://www.catedraldesevilla.es
    description: >-
      Seville's second church stands on the site of its first great mosque, whose half-buried
      columns can still be seen in the courtyard. Behind the pink brick front, fourteen Baroque
      altarpieces climb towards the vaults in a landslide of gilded cherubs, dappled by stained
      glass on sunny days. The square outside is a favourite place to stand with a beer before
      lunch.
    highlights:
      - The main altarpiece
      - Martínez Montañés's carved Jesus of the Passion
    tips:
      - Check whether your cathedral ticket includes entry
  - id: seville-duenas-palace
    name: Palacio de las Dueñas
    category: history
    kind: palace
    lat: 37.3947
    lon: -5.9892
    address: Calle Dueñas 5
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 14
    hours: 'Apr-Sep 10:00-20:00; Oct-Mar 10:00-18:00; Jan 01,Jan 06,Dec 25 off'
    stepFree: partial
    website: https://www.lasduenas.es
    description: >-
      The much-titled eighteenth Duchess of Alba loved this house above all her others, and it
      opened to the public after her death in 2014. Bougainvillea covers the front, and the rooms
      around the arcaded patio mix tapestries and old masters with family snapshots and flamenco
      mementoes. The poet Antonio Machado, whose father rented rooms here, was born in 1875 beside
      the lemon garden he later wrote about.
    wikidata: Q7126325
