id: venice
name: Venice
countryCode: IT
lat: 45.4371
lon: 12.3346
timeZone: Europe/Rome
summary: A city of canals, palaces and painted churches built on a lagoon, where every journey is on foot or by boat.
signatureId: venice-st-marks-basilica
roomPrices: { backpacker: 90, comfort: 200, luxury: 600 }
districts:
  - { name: San Marco, lat: 45.4340, lon: 12.3350 }
  - { name: Cannaregio, lat: 45.4440, lon: 12.3300 }
  - { name: Dorsoduro, lat: 45.4315, lon: 12.3255 }
  - { name: Castello, lat: 45.4360, lon: 12.3470 }
  - { name: San Polo, lat: 45.4378, lon: 12.3300 }
  - { name: Santa Croce, lat: 45.4400, lon: 12.3260 }
attractions:
  - id: venice-st-marks-basilica
    name: St Mark's Basilica
    localName: Basilica di San Marco
    category: architecture
    kind: church
    lat: 45.4345
    lon: 12.3397
    address: Piazza San Marco
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 10
    hours: 'Mo-Sa 09:30-17:15; Su 14:00-17:15'
    stepFree: partial
    website: https://www.basilicasanmarco.it
    description: >-
      The doges' chapel was built to hold the body of St Mark, smuggled out of Alexandria in 828,
      and decorated with centuries of plunder. Under five Byzantine domes, about 8,000 square
      metres of gold-ground mosaic cover the vaults, while the marble floor ripples with age. Extra
      tickets admit you to a jewelled altarpiece and to the gallery with the four ancient horses
      taken from Constantinople.
    highlights:
      - The dome mosaics
      - The Pala d'Oro
      - The horses and the terrace over the square
    tips:
      - Book a timed ticket online
      - Cover shoulders and knees, and leave large bags behind
    wikidata: Q172988
  - id: venice-st-marks-square
    name: St Mark's Square
    localName: Piazza San Marco
    category: architecture
    kind: square
    lat: 45.4340
    lon: 12.3380
    address: Piazza San Marco
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The only square in Venice that is called a piazza is enclosed on three sides by the arcades
      of the Republic's officials, with the basilica across the end. Café orchestras play against
      each other, and two bronze figures strike the hours on the clock tower. It is among the
      lowest ground in the city and the first to flood. Early morning and late evening are best.
    highlights:
      - The astronomical clock
      - The two columns on the waterfront
    tips:
      - Cafés add a charge when the band is playing
      - On busy spring and summer dates, day visitors must pay a city access fee
    wikidata: Q217527
  - id: venice-doges-palace
    name: Doge's Palace
    localName: Palazzo Ducale
    category: history
    kind: palace
    lat: 45.4337
    lon: 12.3404
    address: Piazza San Marco 1
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 35
    hours: 'Apr-Oct Mo-Su 09:00-19:00; Nov-Mar Mo-Su 09:00-18:00'
    stepFree: partial
    website: https://palazzoducale.visitmuve.it
    description: >-
      Residence, parliament, law court and jail in one, this pink and white Gothic palace was the
      seat of the Venetian Republic until 1797. The route climbs a gilded staircase through council
      chambers painted by Veronese and Tintoretto to a hall that held well over a thousand
      noblemen. It then crosses the Bridge of Sighs, from the inside, into the bare stone cells of
      the prison.
    highlights:
      - Tintoretto's Paradise in the Great Council Hall
      - Crossing the Bridge of Sighs
    tips:
      - Tickets are cheaper a month ahead and include the Correr Museum
      - The Secret Itineraries tour adds the attic cells that held Casanova
    wikidata: Q189883
  - id: venice-st-marks-campanile
    name: St Mark's Campanile
    localName: Campanile di San Marco
    category: viewpoints
    kind: tower
    lat: 45.4340
    lon: 12.3391
    address: Piazza San Marco
    visitMinutes: 35
    popularity: 4
    paid: true
    price: 15
    hours: 'Apr-Oct Mo-Su 09:30-21:00; Nov-Mar Mo-Su 09:30-17:30'
    stepFree: partial
    website: https://www.basilicasanmarco.it
    description: >-
      At almost 99 metres, the brick bell tower is the tallest building in old Venice. The
      original, from which Galileo showed off his telescope, collapsed in 1902, and this exact copy
      opened ten years later. A lift takes you to the belfry for a view over the basilica's domes,
      the lagoon and sometimes the Alps. Oddly, hardly a canal can be seen.
    highlights:
      - The basilica's domes from above
      - The Alps on a clear winter day
    tips:
      - It may close in high wind and for maintenance in January
  - id: venice-bridge-of-sighs
    name: Bridge of Sighs
    localName: Ponte dei Sospiri
    category: architecture
    kind: bridge
    lat: 45.4341
    lon: 12.3409
    address: Rio di Palazzo, seen from Ponte della Paglia
    visitMinutes: 10
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This small, enclosed bridge of white stone was built around 1600 to take prisoners from the
      courtrooms of the Doge's Palace to the new cells across the canal. The name, made popular by
      Byron, imagines their last look at the lagoon through its grilles. You see it from the
      waterfront in a couple of minutes; walking through it needs a ticket to the palace.
    highlights:
      - Gondolas passing underneath
      - The quieter view from Ponte della Canonica
    tips:
      - Watch your pockets in the crowd on Ponte della Paglia
    wikidata: Q52517
  - id: venice-rialto-bridge
    name: Rialto Bridge
    localName: Ponte di Rialto
    category: architecture
    kind: bridge
    lat: 45.4380
    lon: 12.3359
    address: Ponte di Rialto
    visitMinutes: 20
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Until the nineteenth century this was the only way to cross the Grand Canal on foot. Antonio
      da Ponte's single stone arch, finished in 1591, replaced a series of wooden bridges that had
      burnt or collapsed, and carries two rows of small shops. The outer walkways look down on the
      busiest stretch of water in Venice, with barges, water buses and gondolas all jostling.
    highlights:
      - The view south along the Grand Canal
      - The bridge seen from Riva del Vin
    tips:
      - Come before 08:30 to have the parapet to yourself
    wikidata: Q52505
  - id: venice-grand-canal
    name: Grand Canal by Vaporetto
    localName: Canal Grande
    category: viewpoints
    kind: boat
    lat: 45.4408
    lon: 12.3225
    wide: true
    address: Ferrovia stop, Fondamenta Santa Lucia
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 9.5
    hours: 'Mo-Su 06:00-23:30'
    stepFree: full
    website: https://actv.avmspa.it
    description: >-
      The city's main street winds for nearly four kilometres between palaces that were built to be
      seen from the water. Water bus number 1 zigzags down the whole length, from the station under
      the Rialto and Accademia bridges to St Mark's, for the price of an ordinary ticket. On the
      way you pass Gothic tracery, the fish market and finally the dome of the Salute.
    highlights:
      - The front of Ca' d'Oro
      - The opening into St Mark's Basin
    tips:
      - Board at Piazzale Roma for a chance of an outside seat
      - A day pass pays for itself in three rides
    wikidata: Q309243
  - id: venice-rialto-market
    name: Rialto Market
    localName: Mercato di Rialto
    category: food
    kind: market
    lat: 45.4397
    lon: 12.3343
    address: Campo de la Pescaria
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: 'Tu-Sa 07:30-13:30'
    stepFree: full
    description: >-
      Venetians have bought their food on this bend of the Grand Canal for close to a thousand
      years. Under the arches of the fish hall are cuttlefish, spider crabs and tiny lagoon shrimp;
      outside are stalls of radicchio and artichokes from the island of Sant'Erasmo. The lanes
      behind hold some of the city's oldest wine bars, which serve small snacks called cicchetti
      from mid-morning.
    highlights:
      - The fish hall
      - Creamed salt cod on bread at a nearby bar
    tips:
      - Go before 11:00; on Mondays only the fruit and vegetable stalls open
  - id: venice-accademia-galleries
    name: Accademia Galleries
    localName: Gallerie dell'Accademia
    category: museums
    kind: gallery
    lat: 45.4311
    lon: 12.3281
    address: Campo della Carità, Dorsoduro 1050
    visitMinutes: 105
    popularity: 4
    paid: true
    price: 15
    hours: 'Tu-Su 09:00-19:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.gallerieaccademia.it
    description: >-
      Five centuries of Venetian painting hang in a former church, convent and confraternity hall
      at the foot of the Accademia bridge. Bellini's Madonnas and Giorgione's puzzling Tempest lead
      on to Titian, Tintoretto and a wall-sized supper by Veronese that got him called before the
      Inquisition. Carpaccio's story cycles show the city as it looked in 1500. It is rarely as
      crowded as it deserves.
    highlights:
      - Giorgione's Tempest
      - Veronese's Feast in the House of Levi
    tips:
      - Leonardo's Vitruvian Man is kept here but almost never shown
    wikidata: Q338330
  - id: venice-peggy-guggenheim-collection
    name: Peggy Guggenheim Collection
    localName: Collezione Peggy Guggenheim
    category: museums
    kind: gallery
    lat: 45.4308
    lon: 12.3315
    address: Dorsoduro 701
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 16
    hours: 'Mo,We-Su 10:00-18:00; Dec 25 off'
    stepFree: partial
    website: https://www.guggenheim-venice.it
    description: >-
      The American heiress lived for thirty years in this unfinished, one-storey palace on the
      Grand Canal, among the art that she had bought from friends. Picasso, Ernst, Magritte and
      Pollock now hang in her former dining room and bedrooms. It is small enough to see properly,
      with a terrace on the water and a sculpture garden where her ashes lie beside her dogs.
    highlights:
      - Magritte's Empire of Light
      - Pollock's Alchemy
      - The canal terrace
    tips:
      - Book ahead at weekends; it is a good choice for a Monday
    wikidata: Q1049033
  - id: venice-santa-maria-della-salute
    name: Santa Maria della Salute
    category: architecture
    kind: church
    lat: 45.4307
    lon: 12.3347
    address: Campo della Salute, Dorsoduro 1
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-12:00,15:00-17:30'
    stepFree: none
    website: https://basilicasalutevenezia.it
    description: >-
      The Senate vowed this church to the Virgin during the plague of 1630, which killed about a
      third of the city. Longhena's white octagon, with great scrolls propping up its dome, closes
      the view at the mouth of the Grand Canal. The interior is plain and bright; the sacristy has
      ceiling paintings by Titian. Walk on to the point of the old customs house afterwards.
    highlights:
      - Titian's paintings in the sacristy
      - The view from Punta della Dogana
    tips:
      - The church is free, while the sacristy and dome are ticketed
  - id: venice-frari
    name: Frari Basilica
    localName: Basilica di Santa Maria Gloriosa dei Frari
    category: architecture
    kind: church
    lat: 45.4369
    lon: 12.3266
    address: Campo dei Frari, San Polo
    visitMinutes: 45
    popularity: 3
    paid: true
    price: 5
    hours: 'Mo-Sa 09:00-18:00; Su 13:00-18:00'
    stepFree: partial
    website: https://www.basilicadeifrari.it
    description: >-
      The Franciscans' huge brick church gives little away from outside. Inside, Titian's
      Assumption glows red above the high altar, framed from the far end of the nave by the arch of
      the choir screen. The painter is buried here, opposite a marble pyramid that holds the heart
      of the sculptor Canova. Do not leave without finding Bellini's small, serene triptych in the
      sacristy.
    highlights:
      - Titian's Assumption
      - Bellini's Madonna in the sacristy
    tips:
      - The Scuola Grande di San Rocco is just behind the apse
  - id: venice-scuola-grande-di-san-rocco
    name: Scuola Grande di San Rocco
    category: museums
    kind: palace
    lat: 45.4366
    lon: 12.3253
    address: Campo San Rocco, San Polo 3052
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 12
    hours: 'Mo-Su 09:30-17:30; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.scuolagrandesanrocco.org
    description: >-
      Tintoretto won the job of decorating this charitable brotherhood's headquarters by installing
      a finished painting when his rivals brought sketches. He then spent more than twenty years
      covering its walls and ceilings with some sixty dark, turbulent Bible scenes. The gilded
      upper hall is overwhelming, and the vast Crucifixion in the side room is widely thought the
      best thing that he did.
    highlights:
      - The Crucifixion
      - Francesco Pianta's odd wooden carvings
    tips:
      - Borrow a mirror to study the ceiling
    wikidata: Q1270723
  - id: venice-san-giorgio-maggiore
    name: San Giorgio Maggiore
    category: viewpoints
    kind: church
    lat: 45.4293
    lon: 12.3432
    address: Isola di San Giorgio Maggiore
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Apr-Oct Mo-Su 09:00-19:00; Nov-Mar Mo-Su 09:00-18:00'
    stepFree: partial
    description: >-
      Palladio's white temple-fronted church stands on its own island directly across the water
      from St Mark's. The interior is cool and orderly, with two late Tintorettos beside the altar.
      From the quay you see the Doge's Palace as arriving ships did, and the bell tower has a view
      that many prefer to the one from St Mark's, with a much shorter queue.
    highlights:
      - Tintoretto's Last Supper
      - The view back to St Mark's
    tips:
      - Take vaporetto 2 from San Zaccaria
      - The tower lift is ticketed; check that it is running
  - id: venice-la-fenice
    name: La Fenice Opera House
    localName: Teatro La Fenice
    category: architecture
    kind: theatre
    lat: 45.4337
    lon: 12.3339
    address: Campo San Fantin, San Marco 1965
    visitMinutes: 45
    popularity: 3
    paid: true
    price: 12
    hours: 'Mo-Su 09:30-18:00'
    stepFree: partial
    website: https://www.teatrolafenice.it
    description: >-
      The Phoenix has lived up to its name, burning down in 1836 and again in 1996, and reopening
      in 2003 as a faithful copy of itself. Verdi's Rigoletto and La Traviata were first heard
      here. A daytime visit with an audio guide takes you through the foyers and into the royal
      box, facing five tiers of gilt under a sky-blue ceiling.
    highlights:
      - The auditorium from the royal box
      - The display on Maria Callas
    tips:
      - Rehearsals can shorten visiting hours, so check on the day
    wikidata: Q223942
  - id: venice-ca-rezzonico
    name: Ca' Rezzonico
    category: museums
    kind: palace
    lat: 45.4335
    lon: 12.3267
    address: Fondamenta Rezzonico, Dorsoduro 3136
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 15
    hours: 'Apr-Oct Mo,We-Su 10:00-18:00; Nov-Mar Mo,We-Su 10:00-17:00'
    stepFree: full
    website: https://carezzonico.visitmuve.it
    description: >-
      To see how the owners of a Grand Canal palace lived, visit this one, furnished as a museum of
      eighteenth-century Venice. A ceremonial stair leads to a ballroom and salons with Tiepolo
      ceilings and Murano chandeliers. Upstairs are Pietro Longhi's little scenes of masks and
      gossip, and two of the few Canalettos left in the city. Robert Browning died here in 1889.
    wikidata: Q1052171
  - id: venice-jewish-ghetto
    name: Jewish Ghetto
    localName: Ghetto di Venezia
    category: history
    kind: synagogue
    lat: 45.4452
    lon: 12.3266
    address: Campo di Ghetto Nuovo, Cannaregio
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.ghettovenezia.com
    description: >-
      In 1516 the Republic confined its Jews to this small island, locked at night, and the foundry
      that had stood here gave the world the word ghetto. With no room to spread, the houses rose
      to seven or eight low storeys, with synagogues hidden on the top floors. The quiet main
      square has memorials to those deported in the Second World War, and kosher bakeries nearby.
    highlights:
      - The tall tenements of the main square
      - The Spanish and Levantine synagogues
    tips:
      - Synagogue visits are ticketed and do not run on Saturdays or Jewish holidays
  - id: venice-fondamenta-della-misericordia
    name: Fondamenta della Misericordia
    category: food
    kind: wine
    lat: 45.4442
    lon: 12.3320
    wide: true
    address: Fondamenta della Misericordia, Cannaregio
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '17:30-00:00'
    evening: true
    stepFree: partial
    description: >-
      This long, sunny quay in northern Cannaregio, with its continuation the Fondamenta dei
      Ormesini, is the easiest place to make a dinner of cicchetti. One small bar follows another,
      each with a counter of topped bread, meatballs and fried fish at a few euros apiece. People
      carry their glasses out to the canal's edge, and a fair share of them actually live in
      Venice.
    highlights:
      - Sarde in saor, sweet and sour sardines
      - A spritz made with Select, the local bitter
    tips:
      - Order at the counter, have two or three things and move on
  - id: venice-campo-santa-margherita
    name: Campo Santa Margherita
    category: nightlife
    kind: bars
    lat: 45.4343
    lon: 12.3236
    address: Campo Santa Margherita, Dorsoduro
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-01:00'
    evening: true
    stepFree: full
    description: >-
      Most of Venice is asleep by eleven, but this long, irregular square near the university is
      not. Fish stalls and children's football give way at dusk to students standing outside half a
      dozen bars with cheap spritzes and slices of pizza. There is nothing grand to look at and no
      dress code. It is liveliest in term time, from Thursday to Saturday.
    highlights:
      - A spritz at student prices
      - The nearby Ponte dei Pugni, once used for fist fights
    tips:
      - Night water buses are infrequent, so check the time of yours
  - id: venice-murano
    name: Murano
    category: shopping
    kind: shops
    lat: 45.4565
    lon: 12.3540
    wide: true
    address: Isola di Murano
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:30-18:00'
    stepFree: partial
    description: >-
      Venice moved its glass furnaces to these islands in 1291 for fear of fire, and they are still
      alight. Showrooms line the canals, selling everything from beads to chandeliers, and several
      workshops let you watch a glassblower for a few euros. The Glass Museum tells the history,
      and the church of Santi Maria e Donato has a wonderful twelfth-century mosaic floor.
    highlights:
      - A glassblowing demonstration
      - The floor of Santi Maria e Donato
    tips:
      - Boats take ten minutes from Fondamente Nove
      - Look for the Vetro Artistico Murano mark, as cheap pieces are often imported
  - id: venice-burano
    name: Burano
    category: neighbourhoods
    kind: harbour
    lat: 45.4853
    lon: 12.4167
    wide: true
    address: Isola di Burano
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Every house on this fishing island in the northern lagoon is painted a different strong
      colour, and the effect, doubled in the canals, justifies the long boat ride. Burano was once
      famous for needle lace, which a small museum explains, and its bell tower leans alarmingly.
      Step a lane or two off the main street and you find washing lines and moored work boats.
    highlights:
      - The painted houses along the side canals
      - Risotto di gò, made with lagoon fish
    tips:
      - Vaporetto 12 takes about 45 minutes from Fondamente Nove; go early to avoid queues
  - id: venice-torcello
    name: Torcello Basilica
    localName: Basilica di Santa Maria Assunta
    category: history
    kind: church
    lat: 45.4984
    lon: 12.4190
    address: Isola di Torcello
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 5
    hours: 'Mar-Oct Mo-Su 10:30-18:00; Nov-Feb Mo-Su 10:00-17:00'
    stepFree: partial
    description: >-
      Torcello was a thriving town before Venice was, until silt and malaria emptied it. Today a
      canal path leads through fields to its cathedral, founded in 639, and little else. Inside, a
      tall, solitary Madonna stands on a gold apse, facing a mosaic Last Judgement that covers the
      whole west wall. The island is five minutes by boat from Burano and far quieter.
  - id: venice-lido
    name: Lido Beach
    localName: Lido di Venezia
    category: beaches
    kind: beach
    lat: 45.4125
    lon: 12.3790
    wide: true
    address: Lungomare Gabriele D'Annunzio, Lido
    visitMinutes: 180
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The long sandbank that shelters the lagoon is Venice's seaside, with cars, bicycles and Art
      Nouveau villas. From the boat stop a ten-minute walk along the main avenue brings you to flat
      sand and shallow Adriatic water. Much of the shore is rented out in rows of huts, but there
      is a free stretch at the end of the avenue. The film festival arrives in late summer.
  - id: venice-libreria-acqua-alta
    name: Libreria Acqua Alta
    category: shopping
    kind: library
    lat: 45.4380
    lon: 12.3423
    address: Calle Lunga Santa Maria Formosa, Castello 5176b
    visitMinutes: 20
    popularity: 2
    paid: false
    hours: 'Mo-Su 09:00-19:15'
    stepFree: partial
    description: >-
      This chaotic second-hand bookshop deals with flooding by keeping its stock in bathtubs,
      barrels and a full-size gondola. Cats sleep on the piles, the fire exit opens straight on to
      a canal, and in the back yard ruined encyclopaedias have been stacked into a staircase. It is
      now more a photo stop than a place to browse, with a one-way queue by late morning.
  - id: venice-gondola-ride
    name: Gondola Ride
    localName: Giro in gondola
    category: family
    kind: boat
    lat: 45.4346
    lon: 12.3365
    address: Bacino Orseolo, San Marco
    visitMinutes: 30
    popularity: 4
    paid: true
    price: 90
    hours: 'Mo-Su 09:00-19:00'
    stepFree: none
    description: >-
      A gondola is eleven metres long and built slightly lopsided, so that one oar can drive it
      straight. Half an hour in one is expensive, but it is the only easy way to see the narrow
      back canals from water level, past doors that no pavement reaches. The stand behind St Mark's
      Square is the busiest; those in San Polo and Cannaregio give quieter routes.
    highlights:
      - The silence of the side canals
      - The water gates of the palaces
    tips:
      - The daytime fare is fixed per boat, for up to five people, and rises after 19:00
      - Agree the route and length before you board
