id: rotterdam
name: Rotterdam
countryCode: NL
lat: 51.9200
lon: 4.4800
timeZone: Europe/Amsterdam
summary: Bombed flat in 1940, Europe's biggest port rebuilt itself as a showcase of bold modern architecture along the Maas.
signatureId: rotterdam-erasmus-bridge
roomPrices: { backpacker: 65, comfort: 130, luxury: 300 }
districts:
  - { name: Centrum, lat: 51.9215, lon: 4.4760 }
  - { name: Laurenskwartier, lat: 51.9210, lon: 4.4870 }
  - { name: Witte de Withkwartier, lat: 51.9150, lon: 4.4760 }
  - { name: Kop van Zuid, lat: 51.9050, lon: 4.4890 }
  - { name: Scheepvaartkwartier, lat: 51.9070, lon: 4.4760 }
  - { name: Delfshaven, lat: 51.9085, lon: 4.4480 }
attractions:
  - id: rotterdam-erasmus-bridge
    name: Erasmus Bridge
    localName: Erasmusbrug
    category: architecture
    kind: bridge
    lat: 51.9092
    lon: 4.4866
    address: Erasmusbrug
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Ben van Berkel's bridge of 1996 hangs from a single bent pylon, 139 metres tall, which earned
      it the nickname of the Swan. It tied the neglected south bank to the centre and became the
      emblem of the city. The 800-metre walk across, beside trams and bicycles, heads straight for
      the towers of the Wilhelminapier, including Rem Koolhaas's stack of shifted blocks, while
      barges pass underneath.
    highlights:
      - The skyline of the Wilhelminapier
      - The cables lit at night
    tips:
      - It is very exposed to wind; return by water taxi for a different view.
  - id: rotterdam-markthal
    name: Markthal
    aliases: [Market Hall]
    category: food
    kind: market
    lat: 51.9201
    lon: 4.4869
    address: Dominee Jan Scharpstraat 298
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Mo-Th,Sa 10:00-20:00; Fr 10:00-21:00; Su 12:00-18:00'
    stepFree: full
    website: https://markthal.nl
    description: >-
      The architects MVRDV bent a block of flats into a horseshoe forty metres high, glazed both
      ends and put a food market underneath. The whole inner surface is a picture of giant
      raspberries, fish and insects tumbling from the sky, pierced by the residents' windows.
      Opened in 2014, it has more snack counters than grocers, selling cheese, herring, Surinamese
      rolls and tapas. Medieval finds from the site line the escalators.
    highlights:
      - The Horn of Plenty ceiling
      - The archaeology displays on the way to the car park
    tips:
      - A cheaper street market fills the square outside on Tuesday and Saturday.
  - id: rotterdam-cube-houses
    name: Cube Houses
    localName: Kubuswoningen
    aliases: [Kijk-Kubus]
    category: architecture
    kind: building
    lat: 51.9202
    lon: 4.4905
    address: Overblaak 70
    visitMinutes: 35
    popularity: 5
    paid: true
    price: 3.5
    hours: 'Mo-Su 11:00-17:00'
    stepFree: none
    website: https://www.kubuswoning.nl
    description: >-
      Piet Blom imagined each of these yellow houses as a tree, and the group as a wood bridging a
      main road. Completed in 1984, the cubes are tipped on to one corner and set on hexagonal
      trunks. People do live in them. One is furnished as a show house, where you can climb the
      steep stairs and work out how anyone fits a bed or bookcase against walls that all slope.
    highlights:
      - The pyramid-shaped top room
      - Looking straight up from the courtyard
    tips:
      - The courtyards are free; the ticket is for the show house.
  - id: rotterdam-depot-boijmans
    name: Depot Boijmans Van Beuningen
    category: museums
    kind: gallery
    lat: 51.9138
    lon: 4.4712
    address: Museumpark 24
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 20
    hours: 'Tu-Su 11:00-17:00; Jan 01,Apr 27,Dec 25 off'
    stepFree: full
    website: https://www.boijmans.nl
    description: >-
      While the Boijmans museum is shut for rebuilding, its collection of more than 150,000 objects
      can be visited in storage, inside a giant mirrored bowl with birch trees on the roof.
      Criss-crossing stairs rise past glass cases, racks of paintings and studios where
      conservators are at work. It is not a normal gallery, and only a selection is on view, but it
      shows how a museum operates behind the scenes.
    highlights:
      - The skyline reflected in the façade
      - The roof garden
      - A short guided visit inside a storeroom
    tips:
      - Book a slot, and sign up for a storeroom tour on arrival.
  - id: rotterdam-euromast
    name: Euromast
    category: viewpoints
    kind: tower
    lat: 51.9054
    lon: 4.4666
    address: Parkhaven 20
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 13
    hours: 'Apr-Sep Mo-Su 09:30-22:00; Oct-Mar Mo-Su 10:00-22:00'
    stepFree: partial
    website: https://euromast.nl
    description: >-
      This concrete mast was built for a flower show in 1960, with a crow's nest at about a hundred
      metres, and was extended to 185 metres when other buildings began to catch up. The open deck
      looks over the skyline one way and miles of cranes and refineries the other. A revolving
      cabin with a glass floor climbs the upper spire. The landscaped park at its foot is good for
      a picnic.
    highlights:
      - The view down the river to the port
      - The revolving Euroscoop lift
    tips:
      - The ride to the very top costs extra and stops in strong wind.
    wikidata: Q969215
  - id: rotterdam-harbour-tour
    name: Spido Harbour Tour
    localName: Spido
    category: viewpoints
    kind: boat
    lat: 51.9098
    lon: 4.4825
    address: Willemsplein 85
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 19
    hours: 'Apr-Oct Mo-Su 10:00-17:00; Nov-Mar Mo-Su 11:00-15:30'
    stepFree: full
    website: https://www.spido.nl
    description: >-
      Large sightseeing boats leave from the foot of the Erasmus Bridge for a 75-minute loop
      through the nearer docks of Europe's busiest port. You pass shipyards, stacks of containers
      and working cranes, and return by the liner SS Rotterdam and the old Holland America Line
      offices. The very biggest ships berth some forty kilometres downstream, so this is only a
      sample, but it explains why the city is here.
    highlights:
      - The container terminals
      - The skyline from the river
    tips:
      - There are only a few sailings a day in winter, so check the timetable.
  - id: rotterdam-delfshaven
    name: Historic Delfshaven
    localName: Delfshaven
    category: history
    kind: harbour
    lat: 51.9075
    lon: 4.4480
    wide: true
    address: Voorhaven
    visitMinutes: 70
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Delft dug this harbour in 1389 to reach the sea, and it escaped the bombing that destroyed
      central Rotterdam. Two short canals of gabled warehouses, old sailing barges and a windmill
      show how the city once looked. In 1620 the English Pilgrims set out from here on the first
      leg of their voyage to America, and the church associated with them now has a brewery next
      door.
    highlights:
      - The Pilgrim Fathers' Church
      - The Distilleerketel windmill
    tips:
      - Take the metro to Delfshaven; many places close on Monday and Tuesday.
  - id: rotterdam-kinderdijk
    name: Kinderdijk Windmills
    localName: Kinderdijk
    category: history
    kind: park
    lat: 51.8885
    lon: 4.6375
    wide: true
    address: Nederwaard 1, Kinderdijk
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 21
    hours: 'Mar-Oct Mo-Su 09:00-17:30; Nov-Dec Mo-Su 10:30-16:00; Dec 25 off'
    stepFree: partial
    website: https://kinderdijk.com
    description: >-
      Nineteen windmills, most built around 1740, stand in rows along the drainage canals fifteen
      kilometres east of the city. They lifted water out of land lying below the rivers, a job that
      pumping stations do today. Most are still lived in. The ticket covers a boat ride and the
      insides of the museum mills, where large families slept in cupboards beside the turning
      shaft. Nowhere else has so many together.
    highlights:
      - The inside of a working mill
      - The rows of sails reflected in the canal
    tips:
      - The Waterbus from the Erasmus Bridge is the pleasantest way there.
      - The footpath is free, even when the mills shut in January and February.
  - id: rotterdam-witte-de-withstraat
    name: Witte de Withstraat
    category: nightlife
    kind: bars
    lat: 51.9153
    lon: 4.4770
    wide: true
    address: Witte de Withstraat
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: full
    description: >-
      Once the home of newspaper offices and then of shady clubs, this tree-lined street between
      the museums and the old docks is now the centre of a night out in Rotterdam. Bars, galleries
      and Indonesian, Surinamese and Middle Eastern restaurants stand side by side, under neon
      artworks and murals. The crowd outside café De Witte Aap covers the pavement on most warm
      evenings, and everything is within a few hundred metres.
    highlights:
      - The terrace of De Witte Aap
      - A late kapsalon of chips, shawarma and cheese
    tips:
      - Thursday to Saturday are the busy nights.
  - id: rotterdam-fenix
    name: Fenix
    aliases: [Museum of Migration]
    category: museums
    kind: gallery
    lat: 51.9022
    lon: 4.4845
    address: Paul Nijghkade 5, Katendrecht
    visitMinutes: 100
    popularity: 3
    paid: true
    price: 15
    hours: 'Tu-Su 10:00-17:00'
    stepFree: full
    website: https://www.fenix.nl
    description: >-
      Millions of emigrants sailed for America from the quays around this 1923 warehouse, which
      reopened in 2025 as an art museum about migration. Contemporary works and documentary
      photographs are shown with personal belongings, including a maze built from two thousand
      donated suitcases. Through the middle twists the Tornado, a double staircase of polished
      steel by the Chinese architect Ma Yansong, which bursts through the roof to a viewing
      platform.
    highlights:
      - The Tornado staircase
      - The Suitcase Labyrinth
    tips:
      - Walk over the footbridge from Hotel New York.
  - id: rotterdam-katendrecht
    name: Katendrecht and Deliplein
    category: food
    kind: restaurants
    lat: 51.9012
    lon: 4.4850
    wide: true
    address: Deliplein
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 12:00-23:00'
    stepFree: full
    description: >-
      The peninsula known as the Cape was once the sailors' red-light quarter and the site of one
      of Europe's first Chinatowns. Its central square, Deliplein, is now ringed with small
      independent restaurants, and the old warehouses on the quay serve local beer with a view of
      the skyline. Across a footbridge stands Hotel New York, the twin-towered former head office
      of the Holland America Line, with a huge café.
    highlights:
      - Dinner on Deliplein
      - Hotel New York
    tips:
      - Many kitchens close on Monday; arrive by water taxi or by metro to Rijnhaven.
  - id: rotterdam-kunsthal
    name: Kunsthal
    category: museums
    kind: gallery
    lat: 51.9108
    lon: 4.4734
    address: Westzeedijk 341
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 19
    hours: 'Tu-Su 10:00-17:00; Jan 01,Apr 27,Dec 25 off'
    stepFree: partial
    website: https://www.kunsthal.nl
    description: >-
      The Kunsthal owns no art, and instead puts on some twenty exhibitions a year, several at a
      time, on anything from old masters to fashion, photography and cars. The building of 1992 was
      one of Rem Koolhaas's first major works: a square box cut through by a road and a public
      ramp, with sloping floors that spiral from the park up to the dyke. Look at the programme
      before deciding.
    highlights:
      - The sloping auditorium
      - The contrast between simultaneous shows
    tips:
      - It also opens on Mondays in some school holidays.
    wikidata: Q1668856
  - id: rotterdam-maritime-museum
    name: Maritime Museum
    localName: Maritiem Museum
    category: family
    kind: boat
    lat: 51.9177
    lon: 4.4822
    address: Leuvehaven 1
    visitMinutes: 105
    popularity: 3
    paid: true
    price: 19
    hours: 'Tu-Sa 10:00-17:00; Su 11:00-17:00; Jan 01,Apr 27,Dec 25 off'
    stepFree: partial
    website: https://maritiemmuseum.nl
    description: >-
      Set on one of the city's oldest docks, the museum combines ship models with hands-on
      galleries, including a mock offshore platform and a play port where children load cargo.
      Outside, historic tugs, barges, cranes and a floating grain elevator line the quay, and some
      can be boarded. On the square stands Zadkine's The Destroyed City, a bronze figure with its
      heart torn out, recalling the bombing of May 1940.
    highlights:
      - The working vessels in the museum harbour
      - The Offshore Experience
    tips:
      - See the outdoor ships first, as they close earlier.
  - id: rotterdam-old-harbour
    name: Old Harbour
    localName: Oude Haven
    category: nightlife
    kind: harbour
    lat: 51.9193
    lon: 4.4922
    wide: true
    address: Oudehaven
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-01:00'
    stepFree: partial
    description: >-
      Rotterdam's first harbour, dating from the fourteenth century, lies just behind the Cube
      Houses and is filled with restored sailing barges. Over it stands the Witte Huis of 1898, an
      eleven-storey Art Nouveau office block that was once the tallest in Europe and one of the few
      buildings here to survive the war. Café terraces line the water, catching the afternoon sun
      and filling with students after dark.
    highlights:
      - The Witte Huis
      - The slipway where old barges are repaired
    tips:
      - Come for a drink after the Cube Houses and the Markthal.
  - id: rotterdam-st-lawrence-church
    name: St Lawrence Church
    localName: Laurenskerk
    category: history
    kind: church
    lat: 51.9215
    lon: 4.4851
    address: Grotekerkplein 27
    visitMinutes: 30
    popularity: 2
    paid: true
    price: 4
    hours: 'Tu-Sa 11:00-17:00'
    stepFree: full
    website: https://laurenskerkrotterdam.nl
    description: >-
      The only building left from medieval Rotterdam was finished in 1525 and gutted in the air
      raid of 14 May 1940. Photographs of its tower standing alone in the rubble helped to make it
      a symbol, and it was patiently rebuilt. Inside are a huge red and gold organ and side chapels
      with displays on the city's past. The bronze Erasmus on the square outside dates from 1622.
  - id: rotterdam-blijdorp-zoo
    name: Rotterdam Zoo
    localName: Diergaarde Blijdorp
    category: family
    kind: zoo
    lat: 51.9269
    lon: 4.4533
    wide: true
    address: Blijdorplaan 8
    visitMinutes: 210
    popularity: 3
    paid: true
    price: 30
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Mo-Su 09:00-17:00'
    stepFree: full
    website: https://diergaardeblijdorp.nl
    description: >-
      Blijdorp moved to this site in 1940, into curving buildings by Sybold van Ravesteyn that are
      now protected monuments. It is known for breeding Asian elephants and red pandas, and also
      has giraffes, gorillas and a large butterfly dome. The Oceanium, on the other side of the
      railway, is a full-size aquarium with a shark tunnel and king penguins, included in the
      ticket and useful when it rains.
    highlights:
      - The Oceanium's shark tunnel
      - The Asian elephants
    tips:
      - There are two entrances far apart; the Van Aerssenlaan one is nearer Centraal station.
    wikidata: Q18775796
