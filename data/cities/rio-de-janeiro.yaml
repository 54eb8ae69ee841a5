id: rio-de-janeiro
name: Rio de Janeiro
countryCode: BR
lat: -22.9500
lon: -43.1850
timeZone: America/Sao_Paulo
summary: Granite peaks, rainforest and long city beaches in one extraordinary setting, with samba in the streets at night.
signatureId: rio-de-janeiro-christ-the-redeemer
roomPrices: { backpacker: 220, comfort: 600, luxury: 2300 }
districts:
  - { name: Copacabana, lat: -22.9700, lon: -43.1860 }
  - { name: Ipanema, lat: -22.9840, lon: -43.2040 }
  - { name: Leblon, lat: -22.9845, lon: -43.2230 }
  - { name: Botafogo, lat: -22.9510, lon: -43.1850 }
  - { name: Flamengo, lat: -22.9330, lon: -43.1760 }
  - { name: Santa Teresa, lat: -22.9215, lon: -43.1870 }
attractions:
  - id: rio-de-janeiro-christ-the-redeemer
    name: Christ the Redeemer
    localName: Cristo Redentor
    aliases:
      - Corcovado
    category: viewpoints
    kind: monument
    lat: -22.9519
    lon: -43.2105
    address: Corcovado; the train leaves from Rua Cosme Velho 513
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 135
    hours: 'Mo-Su 08:00-18:00'
    stepFree: partial
    website: https://www.tremdocorcovado.rio
    description: >-
      The thirty-metre Art Deco figure has stood on the 700-metre peak of Corcovado since 1931, its
      concrete covered in a mosaic of small soapstone triangles. A red rack railway climbs to it
      through rainforest in twenty minutes. The platform is small and jammed with people holding
      out their arms, but the whole city lies beneath you, from the Maracanã round to Sugarloaf,
      the lagoon and the beaches.
    highlights:
      - Sugarloaf and the bay from the front terrace
      - The train ride through the forest
    tips:
      - Book a timed train and take the first one you can.
      - The summit is often in cloud, so look up before you set out.
    wikidata: Q79961
  - id: rio-de-janeiro-sugarloaf-mountain
    name: Sugarloaf Mountain
    localName: Pão de Açúcar
    category: viewpoints
    kind: cablecar
    lat: -22.9553
    lon: -43.1668
    wide: true
    address: Avenida Pasteur 520, Urca
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 195
    hours: 'Mo-Su 08:30-20:00'
    stepFree: full
    website: https://bondinho.com.br
    description: >-
      Cable cars have been running up this bare dome of rock at the mouth of Guanabara Bay since
      1912. The first stage reaches Morro da Urca, with cafés and marmosets in the trees, and the
      second swings across to the 396-metre summit. Many prefer the view to Corcovado's, because it
      includes the Christ, along with Copacabana, the boats in Botafogo bay and planes banking to
      land below you.
    highlights:
      - Sunset behind Corcovado
      - The second cable car stage
    tips:
      - Go up about 90 minutes before sunset and stay for the lights.
      - Buying online saves a queue.
  - id: rio-de-janeiro-copacabana-beach
    name: Copacabana Beach
    localName: Praia de Copacabana
    category: beaches
    kind: beach
    lat: -22.9711
    lon: -43.1822
    wide: true
    address: Avenida Atlântica
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Four kilometres of sand curve in front of a wall of flats and hotels, edged by a promenade
      paved in black and white waves. All of Rio uses it, for footvolley, gossip and dawn swims,
      and vendors come past with iced maté, grilled cheese and biscuits. Stalls hire out chairs and
      umbrellas. The fort at the southern end has cafés looking back along the whole sweep.
    highlights:
      - The mosaic promenade
      - A coconut at a kiosk
      - The view from Copacabana Fort
    tips:
      - Take only a little cash, and stay off the sand after dark.
      - Check the amount on the card machine before you tap.
  - id: rio-de-janeiro-ipanema-beach
    name: Ipanema Beach
    localName: Praia de Ipanema
    category: beaches
    kind: beach
    lat: -22.9871
    lon: -43.2040
    wide: true
    address: Avenida Vieira Souto
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Smarter than Copacabana and with a finer backdrop, Ipanema runs west towards the twin peaks
      of Dois Irmãos. People arrange themselves by the numbered lifeguard posts: the gay crowd
      between 8 and 9, the young and fashionable at 9, and families towards Leblon. The streets
      behind have the city's best shops and juice bars, and the corner bar where the song's writers
      watched the girl go by.
    highlights:
      - The scene at Posto 9
      - Dois Irmãos in the evening light
    tips:
      - The undertow can be strong, so heed the red flags.
      - On Sundays the beach road is closed to cars.
  - id: rio-de-janeiro-arpoador
    name: Arpoador
    localName: Pedra do Arpoador
    aliases:
      - Arpoador Beach
    category: beaches
    kind: beach
    lat: -22.9890
    lon: -43.1920
    wide: true
    address: Between Ipanema and Copacabana
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A low hump of rock juts into the sea at the eastern end of Ipanema, with a short beach beside
      it where Brazilian surfing began. Late each afternoon hundreds of people climb up to sit on
      the warm stone with a caipirinha. In summer the sun drops into the sea beside Dois Irmãos,
      and by long custom the crowd applauds as it goes.
    highlights:
      - The sunset applause
      - Surfers off the point
    tips:
      - Arrive half an hour early for a place, and leave with the crowd.
  - id: rio-de-janeiro-praia-vermelha
    name: Praia Vermelha
    aliases:
      - Vermelha Beach
      - Red Beach
    category: beaches
    kind: beach
    lat: -22.9553
    lon: -43.1647
    wide: true
    address: Praça General Tibúrcio, Urca
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This small cove of coarse, reddish sand is wedged between cliffs directly beneath Sugarloaf,
      with cable cars passing overhead. The water is usually calmer than on the ocean beaches, and
      the military schools all round make it one of the safest corners of the city. From its
      northern end a paved, level path, the Pista Cláudio Coutinho, runs between forest and sea for
      just over a kilometre.
    highlights:
      - Sugarloaf from the sand
      - Marmosets along the coastal path
    tips:
      - It is three minutes from the cable car station, so do both together.
  - id: rio-de-janeiro-selaron-steps
    name: Selarón Steps
    localName: Escadaria Selarón
    category: architecture
    kind: street
    lat: -22.9153
    lon: -43.1792
    address: Rua Joaquim Silva, Lapa
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The Chilean painter Jorge Selarón began tiling the broken stairway outside his house in 1990
      and carried on until his death in 2013. Its 215 steps are faced in the green, yellow and blue
      of Brazil, between walls of brilliant red. Visitors sent him tiles from more than sixty
      countries, so look for your own, and for the pregnant woman whom he painted again and again.
    highlights:
      - Tiles from around the world
      - The Brazilian flag near the top
    tips:
      - Come before 09:30, or climb higher, to escape the photo queue; avoid it after dark.
  - id: rio-de-janeiro-santa-teresa
    name: Santa Teresa
    category: neighbourhoods
    kind: street
    lat: -22.9215
    lon: -43.1855
    wide: true
    address: Largo dos Guimarães
    visitMinutes: 100
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Rio's last old tram, the open-sided yellow bonde, rattles over the Lapa aqueduct and up to
      this hill of cobbled bends and fading nineteenth-century villas. Artists moved in when the
      rich moved out, and studios, bars and lunch places cluster round Largo dos Guimarães. The
      shell of a society hostess's mansion, long known as Parque das Ruínas, has a free lookout
      over the centre and the bay.
    highlights:
      - The tram ride over the arches
      - The view from the ruined mansion
    tips:
      - Trams leave from near Carioca metro station until late afternoon.
      - Keep to the busier streets and use a taxi at night.
  - id: rio-de-janeiro-lapa
    name: Lapa
    aliases:
      - Arcos da Lapa
    category: nightlife
    kind: music
    lat: -22.9130
    lon: -43.1815
    wide: true
    address: Avenida Mem de Sá and Rua do Lavradio
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: 'We-Sa 18:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      The white arches of an eighteenth-century aqueduct mark the start of Rio's loudest nightlife
      district. Peeling town houses along Mem de Sá and Lavradio hold clubs with live samba, choro
      and forró, where all ages dance and beginners are tolerated. On Fridays and Saturdays the
      party takes over the street, with caipirinha stalls under the arches. It is shabby, crowded
      and a great deal of fun.
    highlights:
      - A live samba band
      - The floodlit arches
    tips:
      - Come and go by app taxi, and keep your phone out of sight.
      - Clubs charge a cover and ask for ID.
  - id: rio-de-janeiro-metropolitan-cathedral
    name: Metropolitan Cathedral
    localName: Catedral Metropolitana de São Sebastião
    category: architecture
    kind: church
    lat: -22.9108
    lon: -43.1807
    address: Avenida República do Chile 245
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Su 07:00-17:00'
    stepFree: full
    description: >-
      From the street it is a stained concrete cone, 75 metres high, more like a Maya pyramid or a
      cooling tower than a church. Go in anyway. The interior, finished in the 1970s, is one dim
      circular space with standing room for twenty thousand, and four strips of stained glass rise
      from the floor to meet in a cross of daylight at the top.
    highlights:
      - The four stained-glass windows
      - The cross in the ceiling
    tips:
      - The centre is deserted at weekends, so visit on a weekday.
  - id: rio-de-janeiro-royal-portuguese-reading-room
    name: Royal Portuguese Reading Room
    localName: Real Gabinete Português de Leitura
    category: architecture
    kind: library
    lat: -22.9054
    lon: -43.1823
    address: Rua Luís de Camões 30, Centro
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Fr 10:00-17:00; Sa,Su off'
    stepFree: partial
    website: https://www.realgabinete.com.br
    description: >-
      Portuguese immigrants built this library in the 1880s, with a carved limestone front that
      imitates the Jerónimos monastery in Lisbon. Inside is a single tall room, lined to the roof
      with three tiers of dark wood and gilded iron shelving under a red, white and blue skylight.
      It holds the largest collection of Portuguese literature outside Portugal. Visitors stay on
      the ground floor and may not handle the books.
    highlights:
      - The tiers of shelves
      - The skylight and chandelier
    tips:
      - Arrive at opening, as a queue forms by late morning.
  - id: rio-de-janeiro-museum-of-tomorrow
    name: Museum of Tomorrow
    localName: Museu do Amanhã
    category: museums
    kind: science
    lat: -22.8941
    lon: -43.1794
    address: Praça Mauá 1, Centro
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 40
    hours: 'Th-Tu 10:00-18:00; We off'
    stepFree: full
    website: https://museudoamanha.org.br
    description: >-
      Santiago Calatrava's white, ribbed building reaches out along a pier like the skeleton of a
      sea creature, and was the centrepiece of the port's renewal for the 2016 Olympics. Inside,
      screens and installations rather than objects ask how people are changing the planet. The
      architecture outshines the exhibition. Along the quay are Eduardo Kobra's huge mural of five
      faces and the remains of the Valongo slave wharf.
    highlights:
      - The cantilevered roof
      - Kobra's Etnias mural nearby
    tips:
      - Book online; unlike most museums here it closes on Wednesdays.
  - id: rio-de-janeiro-botanical-garden
    name: Botanical Garden
    localName: Jardim Botânico
    category: nature
    kind: garden
    lat: -22.9674
    lon: -43.2239
    wide: true
    address: Rua Jardim Botânico 1008
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 80
    hours: 'Th-Tu 08:00-17:00; We 11:00-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.gov.br/jbrj
    description: >-
      The Portuguese prince regent founded this garden in 1808 to acclimatise spices, and it merges
      at the back into the forest below Corcovado. An avenue of imperial palms, some thirty metres
      tall, runs down the middle. Around it are giant Amazon water lilies, orchid and bromeliad
      houses and huge buttressed trees, where toucans and capuchin monkeys are regularly seen. It
      is the coolest place on a hot day.
    highlights:
      - The avenue of palms
      - The giant water lilies
      - The orchid house
    tips:
      - Wear insect repellent, and come early for birds.
  - id: rio-de-janeiro-maracana
    name: Maracanã Stadium
    localName: Estádio do Maracanã
    category: history
    kind: stadium
    lat: -22.9121
    lon: -43.2302
    address: Avenida Rei Pelé, Maracanã
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 95
    hours: 'Mo-Su 09:00-16:30'
    stepFree: partial
    description: >-
      Close to 200,000 people watched Brazil lose the 1950 World Cup here, and Pelé scored his
      thousandth goal on the same pitch. Rebuilt with about 78,000 seats, it staged the final again
      in 2014. The tour covers the changing rooms, tunnel and dugouts and is mainly for devotees. A
      Flamengo or Fluminense match, with drums and flags going for ninety minutes, is for everyone.
    highlights:
      - Walking out of the tunnel
      - Footprints of Brazil's great players
    tips:
      - Tours end early on match days.
      - Match tickets need advance registration, so many visitors go with a guide.
  - id: rio-de-janeiro-sao-cristovao-fair
    name: São Cristóvão Fair
    localName: Feira de São Cristóvão
    category: food
    kind: market
    lat: -22.8975
    lon: -43.2225
    address: Campo de São Cristóvão
    visitMinutes: 120
    popularity: 2
    paid: true
    price: 10
    hours: 'Tu-Th 10:00-18:00; Fr,Sa 10:00-24:00; Su 10:00-20:00; Mo off'
    stepFree: partial
    description: >-
      Migrants from Brazil's north-east have their own permanent fairground inside a huge oval
      pavilion, with several hundred stalls and a stage at each end. Come for sun-dried beef with
      cassava, tapioca pancakes, grilled coalho cheese and cachaça, in portions meant for sharing.
      Midweek it is half shut and sleepy; from Friday night to Sunday there are accordion bands,
      couples dancing forró and a lot of karaoke.
  - id: rio-de-janeiro-gloria-market
    name: Glória Sunday Market
    localName: Feira da Glória
    category: food
    kind: market
    lat: -22.9185
    lon: -43.1765
    wide: true
    address: Avenida Augusto Severo, Glória
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Su 07:00-15:00'
    stepFree: partial
    description: >-
      The city's biggest street market takes over an avenue near Glória metro station every Sunday.
      One half is fruit, with sellers slicing mango, cashew apple and custard apple for you to
      taste; the other is cooked food, from Bahian acarajé to West African stews. The standard
      order is a deep-fried pastel with a cup of sugar-cane juice. By early afternoon a samba
      circle has usually started.
    highlights:
      - Pastel and sugar-cane juice
      - Tropical fruit tastings
    tips:
      - Come before 11:00 to beat the crush, and wear your bag in front.
  - id: rio-de-janeiro-baixo-botafogo
    name: Baixo Botafogo
    category: food
    kind: restaurants
    lat: -22.9505
    lon: -43.1838
    wide: true
    address: Rua Nelson Mandela and Rua Voluntários da Pátria
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      The blocks round Botafogo metro station are where many residents eat and drink after work, at
      lower prices than by the beaches. Botecos set their tables across the pavement and serve very
      cold draught beer with salt-cod fritters, pastéis and sizzling steak to share. Younger cooks
      have opened wine bars and small restaurants a little further south, around Rua Arnaldo
      Quintela, where the crowd spills into the road.
