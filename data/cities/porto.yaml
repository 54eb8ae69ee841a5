id: porto
name: Porto
countryCode: PT
lat: 41.1470
lon: -8.6110
timeZone: Europe/Lisbon
summary: Granite churches and tiled houses stacked above the Douro, with the port wine lodges just across the bridge.
signatureId: porto-dom-luis-bridge
roomPrices: { backpacker: 55, comfort: 125, luxury: 360 }
districts:
  - { name: Ribeira, lat: 41.1410, lon: -8.6135 }
  - { name: Baixa, lat: 41.1480, lon: -8.6105 }
  - { name: Cedofeita, lat: 41.1525, lon: -8.6180 }
  - { name: Bonfim, lat: 41.1480, lon: -8.5965 }
  - { name: Vila Nova de Gaia, lat: 41.1360, lon: -8.6140 }
  - { name: Boavista, lat: 41.1580, lon: -8.6295 }
  - { name: Foz do Douro, lat: 41.1520, lon: -8.6740 }
attractions:
  - id: porto-ribeira
    name: Ribeira
    category: neighbourhoods
    kind: harbour
    lat: 41.1406
    lon: -8.6128
    wide: true
    address: Cais da Ribeira
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Tall, thin houses in ochre, red and patterned tile crowd down to the quay where Porto did its
      trading for centuries. The arcades that stored salt cod now shelter restaurants, and buskers
      compete along the waterfront from morning to night. Climb a few steps into the dark lanes of
      the Barredo behind and the medieval town returns. The best view of it all is from the
      opposite bank.
    highlights:
      - Praça da Ribeira
      - The walk along the top of the old river wall
    tips:
      - Quayside tables are better for a drink than for a meal
  - id: porto-dom-luis-bridge
    name: Dom Luís I Bridge
    localName: Ponte Luís I
    category: architecture
    kind: bridge
    lat: 41.1399
    lon: -8.6094
    address: Between Ribeira and Vila Nova de Gaia
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Théophile Seyrig, a former partner of Gustave Eiffel, spanned the Douro gorge in 1886 with a
      single iron arch carrying two decks. The lower one joins the quays; the upper, shared by
      walkers and metro trains, runs level from the cathedral to the heights of Gaia. Crossing the
      top, with the roofs of the Ribeira far beneath your feet, is the best free experience in the
      city.
    highlights:
      - The view from the upper deck
      - Sunset from Jardim do Morro at the Gaia end
    tips:
      - Cross on top and return below to avoid one climb
      - Listen for the metro
  - id: porto-port-wine-cellars
    name: Port Wine Cellars
    localName: Caves do Vinho do Porto
    category: food
    kind: wine
    lat: 41.1374
    lon: -8.6130
    wide: true
    address: Avenida de Diogo Leite, Vila Nova de Gaia
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 22
    hours: 'Mo-Su 10:00-18:00'
    stepFree: partial
    description: >-
      Port is grown far up the Douro but has long been aged in Gaia, under the acres of red roofs
      facing Porto. A dozen or so shippers open their lodges, and the visits are much alike: a walk
      among casks in the cool half-dark, a lesson in ruby, tawny and vintage, and two or three
      glasses. One is enough. Those up the hill tend to be calmer.
    highlights:
      - Tasting a ruby beside an aged tawny
      - Old wine boats moored on the quay
    tips:
      - Each lodge sells its own tickets, so book an English tour ahead
      - Eat first, as port is about 20 per cent alcohol
  - id: porto-livraria-lello
    name: Livraria Lello
    aliases: [Lello Bookshop]
    category: shopping
    kind: library
    lat: 41.1469
    lon: -8.6148
    address: Rua das Carmelitas 144
    visitMinutes: 40
    popularity: 4
    paid: true
    price: 10
    hours: 'Mo-Su 09:00-19:00; Jan 01,May 01,Jun 24,Dec 25 off'
    stepFree: partial
    website: https://www.livrarialello.pt
    description: >-
      A crimson staircase splits and curls through the middle of this neo-Gothic bookshop of 1906,
      under a long stained-glass skylight. Much of the apparent woodcarving is painted plaster. A
      rumoured link to Harry Potter, which the author has denied, brings such crowds that entry is
      by ticket and browsing is close to impossible. It is lovely nonetheless, if you can bear the
      crush.
    highlights:
      - The staircase
      - The stained-glass ceiling
    tips:
      - The ticket price comes off a book
      - Choose the first or last slot of the day
  - id: porto-clerigos-tower
    name: Clérigos Tower
    localName: Torre dos Clérigos
    category: viewpoints
    kind: tower
    lat: 41.1457
    lon: -8.6146
    address: Rua de São Filipe de Nery
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 10
    hours: 'Mo-Su 09:00-19:00'
    stepFree: partial
    website: https://www.torredosclerigos.pt
    description: >-
      The Italian architect Nicolau Nasoni finished this 75-metre Baroque bell tower in 1763, and
      ships coming up the river used it as a landmark. More than two hundred narrow steps lead to a
      balcony with a view over every roof in the centre. The route there passes through galleries
      behind and above the oval church, giving unusual close-ups of its marble altar and organs.
    highlights:
      - The view to the river and Gaia
      - The church seen from its upper galleries
    tips:
      - Book a time slot
      - The tower has no lift
  - id: porto-sao-bento-station
    name: São Bento Station
    localName: Estação de São Bento
    category: architecture
    kind: building
    lat: 41.1456
    lon: -8.6105
    address: Praça de Almeida Garrett
    visitMinutes: 20
    popularity: 5
    paid: false
    hours: 'Mo-Su 06:00-24:00'
    stepFree: full
    description: >-
      Some twenty thousand tiles, painted by Jorge Colaço in the early twentieth century, cover the
      entrance hall of Porto's central station. The big blue panels show battles, a royal wedding
      procession and country pilgrimages, while a coloured frieze above traces the history of
      transport up to the arrival of the train. It is still a working terminus, so you share the
      room with commuters hurrying for Braga.
    highlights:
      - Henry the Navigator at the conquest of Ceuta
      - The scenes of harvest and river life
    tips:
      - Come before 09:00 to beat the tour groups
  - id: porto-cathedral
    name: Porto Cathedral
    localName: Sé do Porto
    category: architecture
    kind: church
    lat: 41.1428
    lon: -8.6112
    address: Terreiro da Sé
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 3
    hours: 'Apr-Oct 09:00-18:30; Nov-Mar 09:00-17:30; Dec 25 off'
    stepFree: partial
    description: >-
      Porto grew outwards from this granite hilltop, and its twelfth-century cathedral still has
      the build of a fort beneath the Baroque additions. The nave is narrow and stern; the pleasure
      is the Gothic cloister, lined on two levels with blue tiles. A tower can be climbed for the
      view. On the terrace outside, pilgrims setting off for Santiago photograph each other by a
      twisted pillory.
    highlights:
      - The tiled cloister
      - The silver altarpiece
      - The view from the tower
    tips:
      - Steps from the terrace lead down through old lanes to the Ribeira
  - id: porto-bolsa-palace
    name: Bolsa Palace
    localName: Palácio da Bolsa
    aliases: [Stock Exchange Palace]
    category: history
    kind: palace
    lat: 41.1414
    lon: -8.6157
    address: Rua de Ferreira Borges
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 14
    hours: 'Mo-Su 09:00-18:30'
    stepFree: partial
    website: https://palaciodabolsa.com
    description: >-
      Porto's merchants began their headquarters in 1842 and spent nearly seventy years making sure
      that visitors would be impressed. A guided tour crosses the glass-roofed trading floor,
      climbs a staircase of finely carved granite and passes through rooms with intricate inlaid
      floors. All of it is a warm-up for the Arab Room, a ballroom inspired by the Alhambra and
      covered in gilded stucco.
    highlights:
      - The Arab Room
      - The Hall of Nations
    tips:
      - Visits are by guided tour only, so reserve one in your language
    wikidata: Q1371109
  - id: porto-sao-francisco-church
    name: Church of São Francisco
    localName: Igreja de São Francisco
    category: architecture
    kind: church
    lat: 41.1410
    lon: -8.6157
    address: Rua do Infante Dom Henrique
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 10
    hours: 'Apr-Sep 09:00-20:00; Oct-Mar 09:00-19:00; Dec 25 off'
    stepFree: partial
    description: >-
      From the street this is a sober Gothic friary church. Inside, eighteenth-century woodcarvers
      covered the pillars, arches and ceiling with vines, birds and cherubs, and gilders finished
      the job with what is said to be several hundred kilos of Brazilian gold. The ticket also
      admits you to the catacombs, where members of the order lie in numbered tombs and a window in
      the floor reveals heaped bones.
    highlights:
      - The Tree of Jesse altarpiece
      - The catacombs
    tips:
      - It is next door to the Bolsa Palace, so fill the wait for your tour here
  - id: porto-bolhao-market
    name: Bolhão Market
    localName: Mercado do Bolhão
    category: food
    kind: market
    lat: 41.1490
    lon: -8.6071
    address: Rua Formosa 322
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Fr 08:00-20:00; Sa 08:00-18:00'
    stepFree: full
    website: https://mercadobolhao.pt
    description: >-
      The city's main market, a galleried courtyard of 1914 open to the sky, came back from a
      thorough restoration in 2022 cleaner and rather smarter. Many of the old fishwives and flower
      sellers returned with it. Between them, stalls now offer oysters, cheese, tinned sardines and
      wine by the glass to carry around, and there are restaurants on the upper level for a seated
      lunch.
    highlights:
      - Shellfish and vinho verde at the stalls
      - The tile-covered Chapel of Souls round the corner
    tips:
      - Mornings are best for produce
      - The stalls are closed on Sundays
  - id: porto-santa-catarina-street
    name: Rua de Santa Catarina
    category: shopping
    kind: street
    lat: 41.1478
    lon: -8.6064
    wide: true
    address: Baixa
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Porto's busiest shopping street is closed to cars for its best stretch, and mixes chain
      stores with Art Nouveau shopfronts, chestnut sellers and buskers. There is a church faced in
      blue tiles near each end, Santo Ildefonso to the south and the Chapel of Souls to the north.
      Between them is the Café Majestic of 1921, all mirrors and cherubs, where coffee costs
      several times the usual price.
    highlights:
      - The Chapel of Souls
      - The Café Majestic
    tips:
      - The chapel's long side wall is easiest to photograph early in the morning
  - id: porto-galerias-de-paris
    name: Galerias de Paris
    localName: Rua da Galeria de Paris
    category: nightlife
    kind: bars
    lat: 41.1472
    lon: -8.6143
    wide: true
    address: Rua da Galeria de Paris and Rua Cândido dos Reis
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '18:30-03:00'
    evening: true
    stepFree: partial
    description: >-
      Two parallel streets of former fabric warehouses near the Clérigos Tower hold most of Porto's
      nightlife. Some bars have kept the old shop counters and glass cabinets, and several turn
      into small clubs as the night goes on. Entry is usually free, so people wander between them,
      and by one o'clock on a Saturday morning the crowd in the road is larger than the one
      indoors.
    highlights:
      - Bars in old textile shops
      - A cheap first beer with the students at Café Piolho
    tips:
      - It is quiet until about 23:00
  - id: porto-crystal-palace-gardens
    name: Crystal Palace Gardens
    localName: Jardins do Palácio de Cristal
    category: nature
    kind: garden
    lat: 41.1475
    lon: -8.6257
    wide: true
    address: Rua de Dom Manuel II
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Apr-Sep 08:00-21:00; Oct-Mar 08:00-19:00'
    stepFree: partial
    description: >-
      The glass palace was demolished in the 1950s for a domed sports arena, but its
      nineteenth-century gardens survive. An avenue of limes leads to a series of terraces stepping
      down the side of the gorge, each with a different view of the Douro, from the wine lodges to
      the Arrábida bridge and the sea. Peacocks and cockerels roam freely, and the camellias flower
      in late winter.
    highlights:
      - The little stone lookout tower
      - The rose terraces
    tips:
      - Late afternoon has the best light
  - id: porto-serralves
    name: Serralves
    localName: Fundação de Serralves
    category: museums
    kind: gallery
    lat: 41.1597
    lon: -8.6597
    address: Rua Dom João de Castro 210
    visitMinutes: 180
    popularity: 3
    paid: true
    price: 24
    hours: 'Apr-Sep 10:00-19:00; Oct-Mar 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.serralves.pt
    description: >-
      One ticket covers three things on this estate in the western suburbs: a white museum of
      contemporary art by Porto's own Álvaro Siza, a pink Art Deco villa, and eighteen hectares of
      formal gardens, woods and farmland. Exhibitions change and can be demanding, but the grounds
      never disappoint, with sculptures among the trees and a timber walkway through the canopy.
      Allow half a day.
    highlights:
      - The pink villa and its water garden
      - The treetop walk
      - Oldenburg and van Bruggen's giant trowel
    tips:
      - A cheaper ticket covers the park alone
  - id: porto-six-bridges-cruise
    name: Six Bridges Cruise
    localName: Cruzeiro das Seis Pontes
    category: viewpoints
    kind: boat
    lat: 41.1405
    lon: -8.6118
    address: Cais da Ribeira
    visitMinutes: 55
    popularity: 4
    paid: true
    price: 20
    hours: 'Apr-Sep 10:00-18:00; Oct-Mar 10:30-16:00'
    stepFree: partial
    description: >-
      Boats modelled on the flat-bottomed rabelos that once brought wine down the Douro leave both
      quays for a fifty-minute loop. They run upstream beneath Eiffel's slender Maria Pia railway
      bridge of 1877, then turn and head down towards the river mouth. Commentary is minimal and
      the companies are much the same, but it is a restful way to see how the city clings to its
      gorge.
    highlights:
      - Eiffel's Maria Pia bridge
      - The Ribeira from the water
    tips:
      - Take a jacket, even in summer
      - Winter floods can stop sailings
  - id: porto-foz-do-douro
    name: Foz do Douro
    category: neighbourhoods
    kind: lighthouse
    lat: 41.1480
    lon: -8.6745
    wide: true
    address: Passeio Alegre and Avenida do Brasil
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Where the river meets the Atlantic, a fishing village became Porto's well-to-do seaside
      suburb. The old tram 1 rattles out along the bank to a garden of palms, and from there a
      promenade runs north past a fort, rocky little beaches and cafés on the sand. The water is
      bracingly cold, so most people come to walk and to watch waves explode over the Felgueiras
      lighthouse.
    highlights:
      - The Felgueiras lighthouse
      - The 1930s pergola at sunset
    tips:
      - Keep off the pier in rough seas
      - Bus 500 is cheaper than the tram
  - id: porto-casa-da-musica
    name: Casa da Música
    category: architecture
    kind: theatre
    lat: 41.1589
    lon: -8.6307
    address: Avenida da Boavista 604-610
    visitMinutes: 60
    popularity: 2
    paid: true
    stepFree: full
    website: https://casadamusica.com
    description: >-
      Rem Koolhaas's concert hall of 2005 sits beside the Boavista roundabout like a white concrete
      meteorite, on a rolling stone plaza that skateboarders adore. Daily guided tours explore its
      aluminium staircases, a room lined with traditional blue tiles and the main auditorium, which
      has gold-leaf wood grain on the walls and rippled glass at both ends. Concert tickets are
      often surprisingly cheap.
    wikidata: Q917274
