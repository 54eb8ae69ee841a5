id: lisbon
name: Lisbon
countryCode: PT
lat: 38.7139
lon: -9.1394
timeZone: Europe/Lisbon
summary: Tiled streets on steep hills above the Tagus, with old trams, fado and a viewpoint at every turn.
signatureId: lisbon-belem-tower
roomPrices: { backpacker: 65, comfort: 145, luxury: 420 }
districts:
  - { name: Baixa, lat: 38.7110, lon: -9.1375 }
  - { name: Chiado, lat: 38.7105, lon: -9.1420 }
  - { name: Alfama, lat: 38.7120, lon: -9.1290 }
  - { name: Príncipe Real, lat: 38.7168, lon: -9.1490 }
  - { name: Avenida da Liberdade, lat: 38.7205, lon: -9.1458 }
  - { name: Cais do Sodré, lat: 38.7073, lon: -9.1450 }
  - { name: Graça, lat: 38.7178, lon: -9.1300 }
  - { name: Belém, lat: 38.6980, lon: -9.2020 }
attractions:
  - id: lisbon-jeronimos-monastery
    name: Jerónimos Monastery
    localName: Mosteiro dos Jerónimos
    category: architecture
    kind: church
    lat: 38.6978
    lon: -9.2056
    address: Praça do Império, Belém
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 18
    hours: 'Tu-Su 09:30-17:30; Jan 01,May 01,Jun 13,Dec 25 off'
    stepFree: partial
    website: https://www.museusemonumentos.pt
    description: >-
      King Manuel I began this monastery around 1501 with a tax on the spice trade, close to where
      Vasco da Gama had set sail for India. Its two-storey cloister is the high point of the
      Manueline style, every arch carved with ropes, leaves, beasts and armillary spheres. In the
      church, thin pillars spread into a web of vaulting above the tombs of da Gama and the poet
      Camões.
    highlights:
      - The upper gallery of the cloister
      - Vasco da Gama's tomb
      - The south portal
    tips:
      - Book online and arrive before opening, as the queue has no shade
      - The church is free and has its own queue
    wikidata: Q272781
  - id: lisbon-belem-tower
    name: Belém Tower
    localName: Torre de Belém
    category: history
    kind: tower
    lat: 38.6916
    lon: -9.2160
    address: Avenida Brasília, Belém
    visitMinutes: 45
    popularity: 5
    paid: true
    price: 15
    hours: 'Tu-Su 09:30-17:30; Jan 01,May 01,Jun 13,Dec 25 off'
    stepFree: none
    website: https://www.museusemonumentos.pt
    description: >-
      Built between 1514 and 1520 to guard the approach to the harbour, this small white fortress
      stands with its feet in the Tagus, dressed in stone ropes, shields and domed sentry boxes.
      Inside are a gun deck and four plain rooms, stacked on one tight spiral stair. The outside is
      the best of it, so lose no sleep if the tickets have gone.
    highlights:
      - The loggia facing the river
      - A worn stone rhinoceros under one turret
    tips:
      - Numbers are limited, so book a slot
      - It looks best at high tide
    wikidata: Q215003
  - id: lisbon-sao-jorge-castle
    name: São Jorge Castle
    localName: Castelo de São Jorge
    aliases: [Castle of Saint George]
    category: history
    kind: castle
    lat: 38.7139
    lon: -9.1335
    address: Rua de Santa Cruz do Castelo
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 15
    hours: 'Mar-Oct 09:00-21:00; Nov-Feb 09:00-18:00; Jan 01,May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: partial
    website: https://castelodesaojorge.pt
    description: >-
      Portugal's first king took this Moorish citadel in 1147, and his successors lived here until
      they moved down to the river. The battlements were heavily restored around 1940 and there is
      little indoors, but you can walk the walls from tower to tower, with peacocks calling below.
      The pine-shaded terrace gives the best general view of Lisbon, from the downtown grid to the
      bridge.
    highlights:
      - The wall walk
      - The camera obscura
      - Excavated houses of the Islamic quarter
    tips:
      - Bus 737 from Praça da Figueira saves the climb
      - The walls have steep steps and few railings
    wikidata: Q636780
  - id: lisbon-alfama
    name: Alfama
    category: neighbourhoods
    kind: street
    lat: 38.7115
    lon: -9.1295
    wide: true
    address: Around Largo de São Miguel
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The old fishermen's quarter came through the earthquake of 1755 better than most, and keeps
      the tangled plan it had under the Moors. Stairways turn into alleys, alleys into yards hung
      with washing, and residents sell cherry liqueur from their doorways. Many houses are now
      holiday flats, yet it is still the most absorbing walk in Lisbon. Maps are little help; keep
      heading downhill to reach the river.
    highlights:
      - Largo de São Miguel
      - Sardine grills and streamers in June
    tips:
      - Start at Portas do Sol and walk down
      - The cobbles are slippery in rain
  - id: lisbon-tram-28
    name: Tram 28
    localName: Elétrico 28
    category: neighbourhoods
    kind: cablecar
    lat: 38.7152
    lon: -9.1361
    wide: true
    address: Praça Martim Moniz
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 3.3
    hours: 'Mo-Su 07:00-22:30'
    stepFree: none
    website: https://www.carris.pt
    description: >-
      Small yellow trams of 1930s design still work this route because nothing longer could take
      the bends. From Martim Moniz they grind up to Graça, squeeze through Alfama within touching
      distance of the walls, pass the cathedral and climb again through Chiado to Estrela and Campo
      de Ourique. With a window seat it is a delight; standing in the midday crush, it is not.
    highlights:
      - The single-track lanes of Alfama
      - The descent past the cathedral
    tips:
      - Go early, or board at the Campo de Ourique end
      - Pickpockets target this line
      - Roadworks sometimes shorten the route
  - id: lisbon-praca-do-comercio
    name: Praça do Comércio
    aliases: [Terreiro do Paço, Commerce Square]
    category: architecture
    kind: square
    lat: 38.7075
    lon: -9.1364
    address: Baixa
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The royal palace stood here until the earthquake and wave of 1755 swept it away. In its place
      the Marquis of Pombal laid out a vast square, with yellow arcaded ministries on three sides
      and the fourth left open to the Tagus. King José I rides a bronze horse in the middle, and
      marble steps descend into the water where heads of state once came ashore.
    highlights:
      - The river steps of the Cais das Colunas
      - Martinho da Arcada, Fernando Pessoa's café
    tips:
      - There is no shade, so come early or towards sunset
    wikidata: Q999002
  - id: lisbon-rua-augusta-arch
    name: Rua Augusta Arch
    localName: Arco da Rua Augusta
    category: viewpoints
    kind: gate
    lat: 38.7084
    lon: -9.1368
    address: Rua Augusta 2
    visitMinutes: 25
    popularity: 3
    paid: true
    price: 4.5
    hours: 'Mo-Su 10:00-19:00; Dec 25 off'
    stepFree: none
    description: >-
      Planned to celebrate the rebuilding of the city, this triumphal arch took until the 1870s to
      finish. A lift and two narrow flights of steps bring you out at the feet of a colossal figure
      of Glory. One side looks over the square and the river, the other straight up the patterned
      pavement of the main shopping street. It is quick, cheap and seldom has a long queue.
    highlights:
      - The Baixa grid from above
      - The clock mechanism
    tips:
      - The entrance is a small door on Rua Augusta, just behind the arch
  - id: lisbon-cathedral
    name: Lisbon Cathedral
    localName: Sé de Lisboa
    category: architecture
    kind: church
    lat: 38.7099
    lon: -9.1330
    address: Largo da Sé
    visitMinutes: 40
    popularity: 4
    paid: true
    price: 7
    hours: 'Apr-Oct Mo,Tu,Th,Fr 09:30-19:00; Apr-Oct We,Sa 10:00-18:00; Nov-Mar Mo-Sa 10:00-18:00'
    stepFree: partial
    website: https://www.sedelisboa.pt
    description: >-
      With two battlemented towers and slit windows, Lisbon's oldest church looks ready for a
      siege; it was begun just after the Christian conquest of 1147, on the site of the main
      mosque. Earthquakes and restorers have left a severe Romanesque nave and a lighter Gothic
      ambulatory. The ticket includes the treasury and the upper choir, where you stand level with
      the rose window.
    highlights:
      - The tomb of a noblewoman reading a book
      - The font linked with Saint Anthony
      - Trams passing the west front
    tips:
      - Sundays and holy days are kept for worship
  - id: lisbon-santa-luzia-viewpoint
    name: Santa Luzia Viewpoint
    localName: Miradouro de Santa Luzia
    aliases: [Portas do Sol]
    category: viewpoints
    kind: garden
    lat: 38.7117
    lon: -9.1303
    address: Largo de Santa Luzia
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A tiled parapet and a pergola frame the classic view over Alfama's red roofs to the river.
      Bougainvillea climbs the little church alongside, whose wall carries two blue tile panels,
      one showing the royal square before the earthquake. A few steps uphill, the broader terrace
      of Portas do Sol adds the white towers of São Vicente and the dome of the Pantheon to the
      picture.
    highlights:
      - The tiled pergola
      - The neighbouring Portas do Sol terrace
    tips:
      - It faces east and is at its best, and emptiest, at sunrise
  - id: lisbon-senhora-do-monte-viewpoint
    name: Senhora do Monte Viewpoint
    localName: Miradouro da Senhora do Monte
    category: viewpoints
    kind: hill
    lat: 38.7191
    lon: -9.1327
    address: Largo do Monte, Graça
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The highest of the old city's terraces sits in front of a small white chapel in Graça.
      Because it stands behind the castle, it is one of the few places where the castle is part of
      the view, along with the whole downtown, the river and the red bridge. Umbrella pines give
      shade, a tile panel names the landmarks, and tuk-tuks jam the street at dusk.
    highlights:
      - Sunset over the western hills
      - The castle and bridge in one view
    tips:
      - Approach from the tram stop on Rua da Graça for the gentlest climb
  - id: lisbon-carmo-convent
    name: Carmo Convent
    localName: Convento do Carmo
    category: history
    kind: ruins
    lat: 38.7121
    lon: -9.1403
    address: Largo do Carmo
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 7
    hours: 'May-Oct Mo-Sa 10:00-19:00; Nov-Apr Mo-Sa 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.museuarqueologicodocarmo.pt
    description: >-
      The roof of this Gothic church fell in on All Saints' Day 1755 and was never replaced,
      leaving a row of pointed arches against the sky. It is the city's most affecting reminder of
      the earthquake. The surviving chapels hold an old-fashioned archaeological collection, with
      royal tombs, prehistoric finds and two Peruvian mummies. In the square outside, the
      dictatorship surrendered on 25 April 1974.
    highlights:
      - The open nave
      - The carved tomb of King Fernando I
    tips:
      - Most of the visit is outdoors, so choose a dry day
  - id: lisbon-santa-justa-lift
    name: Santa Justa Lift
    localName: Elevador de Santa Justa
    category: architecture
    kind: tower
    lat: 38.7121
    lon: -9.1394
    address: Rua de Santa Justa
    visitMinutes: 15
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.carris.pt
    description: >-
      This 45-metre tower of lacy neo-Gothic ironwork opened in 1902 to hoist shoppers from the
      Baixa up to Largo do Carmo. Its engineer was Raoul Mesnier du Ponsard of Porto, not Eiffel,
      whatever the guides may say. Admiring it from the street costs nothing and is the best part;
      the ride itself is very short, needs a ticket and is not always in service.
    highlights:
      - The iron tracery from Rua de Santa Justa
      - The terraces behind Carmo Convent, near its top
    tips:
      - Check with Carris that the lift is running before planning a ride
  - id: lisbon-rossio-square
    name: Rossio Square
    localName: Praça Dom Pedro IV
    category: neighbourhoods
    kind: square
    lat: 38.7139
    lon: -9.1394
    address: Baixa
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Lisbon's main meeting place since the Middle Ages has seen bullfights, riots and the
      sentences of the Inquisition, whose palace stood where the national theatre is now. Black and
      white cobbles roll in waves between two bronze fountains and a column bearing Pedro IV. Just
      off the square, tiny counters pour ginjinha, the sour cherry liqueur, for customers who drink
      it standing in the street.
    highlights:
      - The horseshoe doorways of Rossio station
      - The fire-scarred church of São Domingos
    tips:
      - Trains to Sintra leave from the station at the north-west corner
    wikidata: Q1549270
  - id: lisbon-chiado
    name: Chiado
    category: shopping
    kind: shops
    lat: 38.7107
    lon: -9.1415
    wide: true
    address: Rua Garrett
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Writers and opera-goers made this slope the smart end of town in the nineteenth century, and
      it remains the most pleasant place to shop. Rua Garrett has Bertrand, a bookseller since
      1732, and the mirrored café A Brasileira, where a bronze Fernando Pessoa keeps a table
      outside. The lower blocks burnt in 1988 and were discreetly rebuilt by the architect Álvaro
      Siza.
    highlights:
      - The vaulted rooms of Bertrand
      - Coffee at the counter of A Brasileira
      - Luvaria Ulisses, a glove shop the size of a wardrobe
    tips:
      - Shops open at about 10:00
      - The metro station's escalators save the climb from the Baixa
  - id: lisbon-bairro-alto
    name: Bairro Alto
    category: nightlife
    kind: bars
    lat: 38.7127
    lon: -9.1448
    wide: true
    address: Rua da Atalaia and Rua do Diário de Notícias
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '18:30-02:00'
    evening: true
    stepFree: partial
    description: >-
      Shuttered and sleepy by day, this sixteenth-century grid of lanes turns into a single
      open-air party at night. The bars are so small that the crowd spills across the cobbles
      between them, moving from a caipirinha here to a Brazilian band there. Earlier in the evening
      it is a good place for dinner, with plain taverns and several long-established fado houses
      among the washing lines.
    highlights:
      - Bar-hopping along Rua da Atalaia
      - Amateur fado in a crowded tavern
    tips:
      - The bars get going after 22:00
      - Light sleepers should stay elsewhere
  - id: lisbon-pink-street
    name: Pink Street
    localName: Rua Nova do Carvalho
    category: nightlife
    kind: bars
    lat: 38.7072
    lon: -9.1437
    address: Cais do Sodré
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '20:00-04:00'
    evening: true
    stepFree: full
    description: >-
      Sailors once came to this short street behind the docks for its brothels and for bars named
      after foreign ports. The tarmac was painted pink early in the 2010s, and it became the place
      where the night carries on after Bairro Alto shuts. It is loud, crowded and popular with stag
      parties; by daylight there is little to see beyond a strip of scuffed paint.
    highlights:
      - Pensão Amor, a bar in a former brothel
      - The arch under Rua do Alecrim
    tips:
      - It is busiest after midnight
      - Ignore the street dealers and mind your phone
  - id: lisbon-time-out-market
    name: Time Out Market
    localName: Mercado da Ribeira
    category: food
    kind: market
    lat: 38.7069
    lon: -9.1459
    address: Avenida 24 de Julho 49
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-24:00'
    stepFree: full
    website: https://www.timeoutmarket.com
    description: >-
      Half of the domed riverside market hall became a food court in 2014, with counters run by
      some of the city's well-known chefs and shops. You order salt cod, a steak sandwich or
      croquettes from whichever you fancy and carry it to long shared tables. Prices are above
      those of a neighbourhood tavern, but it solves the problem of a group that cannot agree.
    highlights:
      - Small dishes from the chefs' counters
      - The morning produce market next door
    tips:
      - Arrive by 12:30 or after 15:00 to find seats
  - id: lisbon-campo-de-ourique-market
    name: Campo de Ourique Market
    localName: Mercado de Campo de Ourique
    category: food
    kind: market
    lat: 38.7160
    lon: -9.1668
    address: Rua Coelho da Rocha 104
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Su 10:00-23:00'
    stepFree: full
    description: >-
      Near the western end of the tram 28 line, this 1934 market serves a comfortable residential
      district that few visitors see. Greengrocers and fishmongers still trade around the edges in
      the morning, while kiosks in the middle sell suckling pig, shellfish, cured ham and wine by
      the glass. It is smaller and calmer than the riverside food hall, and the surrounding streets
      are rich in cake shops.
  - id: lisbon-pasteis-de-belem
    name: Pastéis de Belém
    category: food
    kind: cafe
    lat: 38.6975
    lon: -9.2033
    address: Rua de Belém 84-92
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:00-21:00'
    stepFree: partial
    website: https://pasteisdebelem.pt
    description: >-
      Custard tarts have been baked at this address since 1837, to a recipe that came from the
      monks next door and is still kept secret. Thousands leave the ovens every day, so yours will
      arrive warm, with a blistered top and pastry that shatters. Behind the shop counter, a warren
      of blue-tiled rooms seats hundreds, and a window lets you watch the trays go by.
    highlights:
      - A warm tart with cinnamon
      - The tiled back rooms
    tips:
      - Takeaway and table service have separate queues, and both move quickly
  - id: lisbon-monument-to-the-discoveries
    name: Monument to the Discoveries
    localName: Padrão dos Descobrimentos
    category: history
    kind: monument
    lat: 38.6936
    lon: -9.2057
    address: Avenida Brasília, Belém
    visitMinutes: 40
    popularity: 4
    paid: true
    price: 10
    hours: 'Mar-Sep 10:00-19:00; Oct-Feb 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://padraodosdescobrimentos.pt
    description: >-
      Henry the Navigator stands on the prow of a stone caravel some fifty metres high, with
      pilots, mapmakers and missionaries crowding up the ramps behind him. Salazar's regime erected
      it in 1960, and the exhibitions inside now often question its heroic account of empire.
      Looking from the quay is free. A ticket adds the roof, with a view of the monastery and the
      great pavement compass.
    highlights:
      - The two processions of figures
      - The marble world map in the pavement
    tips:
      - Cross the railway by the underpass opposite the monastery gardens
    wikidata: Q1133712
  - id: lisbon-maat
    name: MAAT
    localName: Museu de Arte, Arquitetura e Tecnologia
    aliases: [Museum of Art, Architecture and Technology]
    category: museums
    kind: gallery
    lat: 38.6959
    lon: -9.1935
    address: Avenida Brasília, Belém
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 15
    hours: 'We-Mo 10:00-19:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.maat.pt
    description: >-
      Two very different buildings share this stretch of riverbank. Amanda Levete's gallery of 2016
      is a low wave clad in white ceramic, used for changing shows of contemporary art. Beside it
      stands the red-brick power station that once lit Lisbon, its towering boilers preserved so
      that you can walk right through one. Even people unmoved by the art tend to enjoy the
      machinery.
    highlights:
      - The boiler hall
      - The walk over the gallery roof
    tips:
      - The roof is free to walk on
      - It opens on Mondays, when much of Belém is shut
    wikidata: Q27522479
  - id: lisbon-coach-museum
    name: National Coach Museum
    localName: Museu Nacional dos Coches
    category: museums
    kind: museum
    lat: 38.6967
    lon: -9.1984
    address: Avenida da Índia 136, Belém
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 15
    hours: 'Tu-Su 10:00-18:00; Jan 01,May 01,Jun 13,Dec 25 off'
    stepFree: full
    website: https://www.museusemonumentos.pt
    description: >-
      Queen Amélia gathered the royal family's carriages into a museum in 1905, and few collections
      anywhere can match it. Parked in plain white halls, they run from a leather travelling coach
      used by a Spanish king in 1619 to three absurdly gilded Baroque floats built to impress the
      Pope. A modest black landau still shows the bullet holes from the assassination of King
      Carlos in 1908.
    highlights:
      - The Coach of the Oceans
      - The landau of the regicide
    tips:
      - The old royal riding school across the road is a separate visit
  - id: lisbon-mac-ccb
    name: MAC/CCB
    localName: Museu de Arte Contemporânea do Centro Cultural de Belém
    category: museums
    kind: gallery
    lat: 38.6955
    lon: -9.2084
    address: Praça do Império, Belém
    visitMinutes: 90
    popularity: 2
    paid: true
    price: 15
    hours: 'Tu-Su 10:00-18:30; Dec 25 off'
    stepFree: full
    website: https://www.ccb.pt
    description: >-
      The pale stone cultural centre opposite the monastery houses Portugal's broadest survey of
      twentieth-century art, built around the Berardo collection. Rooms proceed movement by
      movement, from Cubism and Surrealism to Pop and Minimalism, with works by Picasso, Mondrian,
      Bacon and Warhol along the way. It is spacious and rarely busy, and the olive-planted terrace
      is a good place to recover from Belém's queues.
  - id: lisbon-gulbenkian-museum
    name: Calouste Gulbenkian Museum
    localName: Museu Calouste Gulbenkian
    category: museums
    kind: gallery
    lat: 38.7373
    lon: -9.1541
    address: Avenida de Berna 45A
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 14
    hours: 'We-Mo 10:00-18:00; Jan 01,May 01,Dec 24,Dec 25 off'
    stepFree: full
    website: https://gulbenkian.pt
    description: >-
      An Armenian oil magnate who spent his last years in Lisbon left the city a collection chosen
      on the principle that only the best would do. Egyptian sculpture, Persian carpets and Iznik
      tiles lead on to Rembrandt, Turner and French furniture, all in a low 1969 building that
      looks into a garden of ponds and bamboo. It is small enough to see whole without tiring.
    highlights:
      - René Lalique's dragonfly jewel
      - Rembrandt's Portrait of an Old Man
      - The Islamic gallery
    tips:
      - The garden is free
      - Check the site for gallery closures after the recent renovation
    wikidata: Q211262
  - id: lisbon-oceanarium
    name: Lisbon Oceanarium
    localName: Oceanário de Lisboa
    category: family
    kind: aquarium
    lat: 38.7635
    lon: -9.0937
    address: Esplanada Dom Carlos I, Parque das Nações
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 25
    hours: 'Mo-Su 10:00-19:00'
    stepFree: full
    website: https://www.oceanario.pt
    description: >-
      Built in a dock for Expo 98, the aquarium is arranged around one tank of five million litres,
      which you circle on two levels while sharks, rays and shoals of mackerel drift past. Four
      corner habitats represent different oceans, with puffins, penguins and sea otters above the
      waterline and windows on the same scenes below. It holds adults as firmly as it does
      children.
    highlights:
      - The central tank from the lower floor
      - The sea otters
    tips:
      - Book a timed ticket for wet days and weekends
      - Oriente metro is about 15 minutes' walk
  - id: lisbon-parque-das-nacoes
    name: Parque das Nações
    aliases: [Park of Nations]
    category: neighbourhoods
    kind: harbour
    lat: 38.7680
    lon: -9.0945
    wide: true
    address: Riverfront by Oriente station
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Refineries and scrapyards were cleared from the eastern waterfront for the world's fair of
      1998, leaving a flat, modern district quite unlike the rest of Lisbon. Santiago Calatrava's
      station has a canopy of steel trees, and Álvaro Siza's pavilion a concrete roof that sags
      like a sheet. A cable car runs above the promenade, facing the seemingly endless Vasco da
      Gama bridge. Easy going with a pushchair.
  - id: lisbon-lx-factory
    name: LX Factory
    category: shopping
    kind: shops
    lat: 38.7034
    lon: -9.1789
    address: Rua Rodrigues de Faria 103, Alcântara
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-23:00'
    stepFree: partial
    website: https://lxfactory.com
    description: >-
      A nineteenth-century textile works, later used by printers, now holds design shops, studios
      and restaurants along one cobbled street almost under the suspension bridge. Murals cover the
      warehouse walls and traffic hums overhead. It is more polished and more touristy than its
      scruffy looks suggest, but handy for gifts made in Portugal and a drink on the way back from
      Belém.
    highlights:
      - Ler Devagar, a bookshop built around a printing press
      - Bordalo II's giant bee made of rubbish
    tips:
      - Tram 15 stops nearby at Calvário
      - Craft stalls set up on Sundays
  - id: lisbon-sao-roque-church
    name: Church of São Roque
    localName: Igreja de São Roque
    category: architecture
    kind: church
    lat: 38.7135
    lon: -9.1434
    address: Largo Trindade Coelho
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: 'Mo 13:00-18:00; Tu-Su 10:00-18:00'
    stepFree: partial
    website: https://museusaoroque.scml.pt
    description: >-
      Nothing on the plain white front prepares you for the side chapels of this sixteenth-century
      Jesuit church, each heavier with gilt than the last. That of Saint John the Baptist was made
      in Rome from lapis lazuli, agate and amethyst, blessed by the Pope, then taken apart and
      shipped to Lisbon in 1747. Look closely at its paintings: they are mosaics.
    highlights:
      - The Chapel of Saint John the Baptist
      - The flat ceiling painted with false domes
    tips:
      - Visits pause during Mass
      - The museum next door charges for entry
  - id: lisbon-sao-pedro-de-alcantara-viewpoint
    name: São Pedro de Alcântara Viewpoint
    localName: Miradouro de São Pedro de Alcântara
    category: viewpoints
    kind: garden
    lat: 38.7153
    lon: -9.1443
    address: Rua de São Pedro de Alcântara
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      On the edge of Bairro Alto, a tree-shaded terrace with a fountain faces the castle across the
      valley of the Baixa. Late in the afternoon the sun is behind you and the opposite hill glows,
      from the church of Graça round to the cathedral towers. A formal garden with busts of gods
      and heroes lies on the level below, and a kiosk serves drinks.
    highlights:
      - The castle in evening light
      - The tiled panorama naming the landmarks
    tips:
      - Walk up from Chiado, which is far gentler than the climb from Restauradores
  - id: lisbon-principe-real
    name: Príncipe Real
    category: neighbourhoods
    kind: garden
    lat: 38.7164
    lon: -9.1487
    wide: true
    address: Praça do Príncipe Real
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Uphill from Bairro Alto, the mansions of nineteenth-century merchants have been taken over by
      antique dealers, Portuguese designers and restaurants. One, a Moorish fantasy with horseshoe
      arches, is now the Embaixada shopping gallery. In the garden square, a single cypress has
      been trained over an iron frame to make a huge parasol. The side streets have long been the
      centre of gay Lisbon.
  - id: lisbon-sao-vicente-de-fora
    name: Monastery of São Vicente de Fora
    localName: Mosteiro de São Vicente de Fora
    category: history
    kind: church
    lat: 38.7147
    lon: -9.1278
    address: Largo de São Vicente
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 8
    hours: 'Jul-Oct 10:00-19:00; Nov-Jun 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://mosteirodesaovicentedefora.com
    description: >-
      The twin white towers above Alfama belong to a monastery that most visitors pass by, which is
      their loss. Its cloisters and staircases are lined with eighteenth-century blue tiles,
      including a series of thirty-eight illustrating La Fontaine's fables. The kings of the house
      of Braganza lie in the former refectory, and you can climb to the church roof and often have
      the view to yourself.
    highlights:
      - The La Fontaine tile panels
      - The inlaid marble sacristy
      - The roof terrace
    tips:
      - Combine it with the flea market behind on a Tuesday or Saturday
    wikidata: Q1776168
  - id: lisbon-national-pantheon
    name: National Pantheon
    localName: Panteão Nacional
    aliases: [Church of Santa Engrácia]
    category: architecture
    kind: monument
    lat: 38.7150
    lon: -9.1247
    address: Campo de Santa Clara
    visitMinutes: 40
    popularity: 2
    paid: true
    price: 10
    hours: 'Apr-Sep Tu-Su 10:00-18:00; Oct-Mar Tu-Su 10:00-17:00; Jan 01,May 01,Jun 13,Dec 25 off'
    stepFree: partial
    website: https://www.museusemonumentos.pt
    description: >-
      Work on the church of Santa Engrácia began in the 1680s and ended only in 1966, giving the
      Portuguese their phrase for a job that never gets done. Under the white dome, a cool hall of
      coloured marble holds the tombs of presidents, writers, the fado singer Amália Rodrigues and
      the footballer Eusébio. Stairs lead to a dizzying inner gallery and a wide terrace above the
      river.
  - id: lisbon-feira-da-ladra
    name: Feira da Ladra
    aliases: [Thieves' Market]
    category: shopping
    kind: market
    lat: 38.7154
    lon: -9.1257
    address: Campo de Santa Clara
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Tu,Sa 09:00-17:00'
    stepFree: partial
    description: >-
      Twice a week the sloping square behind São Vicente fills with Lisbon's flea market, whose
      roots go back to the thirteenth century. Proper stalls sell records, crockery, army surplus
      and crafts, while at the fringes people spread the contents of a drawer on a blanket. Go in
      the morning, with cash. Leave the antique tiles alone, as some have been prised from the
      city's walls.
  - id: lisbon-fado-museum
    name: Fado Museum
    localName: Museu do Fado
    category: museums
    kind: music
    lat: 38.7112
    lon: -9.1276
    address: Largo do Chafariz de Dentro 1
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 5
    hours: 'Tu-Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museudofado.pt
    description: >-
      An old pumping station at the bottom of Alfama explains how Lisbon's song of longing
      travelled from dockside taverns, through the censor's office, to the concert stage. There are
      pear-shaped Portuguese guitars, posters and José Malhoa's well-known painting of a singer and
      his lover, but the real content is the recordings. An hour of listening here makes an evening
      in a fado house much more rewarding.
  - id: lisbon-alfama-fado-houses
    name: Alfama Fado Houses
    localName: Casas de Fado de Alfama
    category: nightlife
    kind: music
    lat: 38.7118
    lon: -9.1270
    wide: true
    address: Rua dos Remédios and nearby lanes
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '18:30-01:00'
    evening: true
    stepFree: partial
    description: >-
      After dark, guitars start up in dining rooms all along the lower streets of Alfama. The
      custom is the same everywhere: lights dim, service stops, a singer performs three or four
      songs without a microphone, and then the talk resumes. Formal houses offer professionals and
      a costly set dinner, while small taverns let neighbours take a turn. Wandering is free, but a
      table means a minimum spend.
    highlights:
      - A late set, once the diners have thinned out
      - Fado vadio, sung by amateurs
    tips:
      - Reserve, and ask about the minimum spend
      - Keep silent during the songs
  - id: lisbon-cristo-rei
    name: Cristo Rei
    localName: Santuário de Cristo Rei
    aliases: [Christ the King]
    category: viewpoints
    kind: monument
    lat: 38.6786
    lon: -9.1713
    address: Alto do Pragal, Almada
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 8
    hours: 'Apr-Sep 10:00-19:00; Oct-Mar 10:00-18:00'
    stepFree: partial
    website: https://cristorei.pt
    description: >-
      Inspired by the statue in Rio and completed in 1959, this concrete Christ gives thanks for
      Portugal's escape from the Second World War. It stands on the south bank, on a pedestal some
      eighty metres high with a lift inside. The whole of Lisbon lies opposite and the red 25 de
      Abril bridge is directly below. The view from the free grounds is nearly as good.
    highlights:
      - Looking down on the bridge
      - The ferry crossing to Cacilhas
    tips:
      - Take the ferry from Cais do Sodré, then a bus from Cacilhas
  - id: lisbon-ajuda-palace
    name: Ajuda National Palace
    localName: Palácio Nacional da Ajuda
    aliases: [Palace of Ajuda]
    category: history
    kind: palace
    lat: 38.7075
    lon: -9.1978
    address: Largo da Ajuda
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 15
    hours: 'Th-Tu 10:00-18:00; Jan 01,May 01,Jun 13,Dec 25 off'
    stepFree: partial
    website: https://www.museusemonumentos.pt
    description: >-
      Only part of this neoclassical palace above Belém was ever built, since the court fled to
      Brazil soon after work began. King Luís and his Italian queen, Maria Pia, moved in during the
      1860s and filled it with silk, porcelain and chandeliers, most of which remain in place. The
      throne room and banqueting hall are splendid and usually quiet. The crown jewels, in a new
      wing, need another ticket.
    wikidata: Q1478288
  - id: lisbon-pena-palace
    name: Pena Palace
    localName: Palácio Nacional da Pena
    aliases: [Sintra]
    category: architecture
    kind: palace
    lat: 38.7876
    lon: -9.3906
    address: Estrada da Pena, Sintra
    visitMinutes: 180
    popularity: 4
    paid: true
    price: 20
    hours: 'Mo-Su 09:30-18:30; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.parquesdesintra.pt
    description: >-
      On a peak above Sintra, Ferdinand II turned a ruined monastery into a red and yellow
      confection of domes, drawbridges and Moorish arches in the 1840s. The rooms remain much as
      the royal family left them in 1910, though you shuffle through in single file. The terraces
      and the forest park of tree ferns and boulders are the greater pleasure. With travel, it
      takes most of a day.
    highlights:
      - The Triton gateway
      - The wall walk
      - The view from Cruz Alta
    tips:
      - Take the train from Rossio, then bus 434
      - Entry times are strict, and the palace is 30 minutes uphill from the gate
  - id: lisbon-carcavelos-beach
    name: Carcavelos Beach
    localName: Praia de Carcavelos
    category: beaches
    kind: beach
    lat: 38.6790
    lon: -9.3360
    wide: true
    address: Avenida Marginal, Carcavelos
    visitMinutes: 180
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      When Lisbon wants a swim it takes the Cascais train for about twenty-five minutes and walks
      ten more to this broad, south-facing beach. More than a kilometre of sand runs west from the
      fort of São Julião da Barra, backed by cafés and surf schools. Summer waves are usually mild
      and winter ones serious. The Atlantic stays cold all year, and August weekends are packed.
