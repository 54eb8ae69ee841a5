id: lagos
name: Lagos
countryCode: PT
lat: 37.1020
lon: -8.6730
timeZone: Europe/Lisbon
summary: A walled Algarve port within walking distance of golden cliffs, sea caves and sheltered coves.
signatureId: lagos-ponta-da-piedade
roomPrices: { backpacker: 55, comfort: 125, luxury: 320 }
districts:
  - { name: Old Town, lat: 37.1012, lon: -8.6735 }
  - { name: Marina, lat: 37.1095, lon: -8.6735 }
  - { name: Meia Praia, lat: 37.1150, lon: -8.6530 }
  - { name: Dona Ana, lat: 37.0920, lon: -8.6720 }
  - { name: Porto de Mós, lat: 37.0880, lon: -8.6880 }
attractions:
  - id: lagos-ponta-da-piedade
    name: Ponta da Piedade
    category: nature
    kind: lighthouse
    lat: 37.0808
    lon: -8.6695
    wide: true
    address: Estrada da Ponta da Piedade
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      South of town the coast breaks up into a maze of yellow limestone stacks, arches and
      sinkholes, standing in clear green water. Wooden boardwalks lead from a small lighthouse to
      one viewpoint after another, with the cliffs running west towards Sagres. It is the finest
      piece of scenery in the western Algarve, and an easy walk of about forty minutes from the old
      town.
    highlights:
      - The stacks below the lighthouse
      - Sunset from the western boardwalk
    tips:
      - Stay behind the rails, as the cliff edges crumble
      - The long stairway to the water is sometimes closed
  - id: lagos-grotto-boat-trip
    name: Grotto Boat Trip
    localName: Passeio às Grutas
    category: nature
    kind: boat
    lat: 37.1075
    lon: -8.6735
    wide: true
    address: Marina de Lagos and Avenida dos Descobrimentos
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 25
    hours: 'Apr-Oct 09:00-18:00; Nov-Mar 10:00-16:00'
    stepFree: none
    description: >-
      Small open boats run from the river out along the cliffs to Ponta da Piedade, where the
      skippers thread arches barely wider than the hull and slip into caves lit from above. Each
      rock has a nickname, such as the Elephant or the Cathedral, and you will be told them all.
      Seen from water level the headland is quite different, so this does not duplicate the
      clifftop walk.
    highlights:
      - The roofless grottoes
      - Coves that can be reached only by sea
    tips:
      - Mornings have calmer water and better light
      - Trips are cancelled in a swell
      - Guided kayak tours follow the same route
  - id: lagos-dona-ana-beach
    name: Dona Ana Beach
    localName: Praia Dona Ana
    category: beaches
    kind: beach
    lat: 37.0913
    lon: -8.6694
    wide: true
    address: Alameda Doutor Armando Soares Ribeiro
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The best known of the coves near Lagos lies beneath striped ochre cliffs, with rock stacks
      standing just offshore. Extra sand was pumped in during 2015, so there is room to lie down
      even at high tide, though hardly in August. The water is calm, clear and cool, with fish
      around the rocks for snorkellers. Steps lead down from the road, about twenty-five minutes'
      walk from the centre.
    highlights:
      - The view from the top of the steps
      - Snorkelling around the stacks
    tips:
      - It faces east and falls into shade by late afternoon
      - Sit well away from the foot of the cliffs
  - id: lagos-camilo-beach
    name: Camilo Beach
    localName: Praia do Camilo
    category: beaches
    kind: beach
    lat: 37.0874
    lon: -8.6685
    wide: true
    address: Estrada da Ponta da Piedade
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      About two hundred wooden steps descend between the cliffs to a pocket of golden sand, joined
      to a second by a tunnel cut through the rock. It may be the prettiest beach in the district,
      and it is certainly among the smallest, so in summer every patch is taken by mid-morning. If
      it is full, the view from the staircase is still worth the detour.
    highlights:
      - The tunnel between the coves
      - The view down the staircase
    tips:
      - Go early and at low tide
      - Bring water, as the restaurant is at the top
  - id: lagos-meia-praia
    name: Meia Praia
    category: beaches
    kind: beach
    lat: 37.1100
    lon: -8.6570
    wide: true
    address: East of the marina
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Across the river from the town, more than four kilometres of open sand curve away towards the
      Alvor estuary, backed by dunes, a boardwalk and the railway. There are no cliffs to
      photograph, but also no stairs and no shortage of space, even in August. Beach restaurants
      are dotted along it, with sunbeds and watersports for hire, and the afternoon breeze brings
      out windsurfers.
    highlights:
      - The boardwalk through the dunes
      - Grilled fish at a beach restaurant
    tips:
      - Walk over the marina footbridge, about 20 minutes from the centre
      - Mornings are less windy
  - id: lagos-batata-beach
    name: Batata Beach
    localName: Praia da Batata
    category: beaches
    kind: beach
    lat: 37.0980
    lon: -8.6682
    wide: true
    address: Avenida dos Descobrimentos
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This is the town's own beach, just past the fort and five minutes from the main square,
      sheltered by the harbour wall and low golden rocks. It is ideal for a quick swim between
      other plans. When the tide is out, gaps and tunnels in the rock lead towards smaller coves,
      including Praia dos Estudantes, where a stone footbridge arches between two stacks.
    highlights:
      - The arched bridge at Praia dos Estudantes
      - Sunrise over the bay
    tips:
      - Watch the tide if you go through the tunnels
  - id: lagos-porto-de-mos-beach
    name: Porto de Mós Beach
    localName: Praia de Porto de Mós
    category: beaches
    kind: beach
    lat: 37.0853
    lon: -8.6885
    wide: true
    address: Porto de Mós
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      On the far side of the headland, the scenery changes to tall, layered grey and cream cliffs
      above a long straight beach. It faces south to the open sea, so it has more waves than the
      coves and keeps the sun until evening. Residents favour it for the easy parking, level access
      and two restaurants by the sand. A clifftop path continues west to Luz.
    highlights:
      - The walk to Luz, about an hour each way
      - Late sun on the terraces
    tips:
      - Rockfalls happen, so keep clear of the cliff base
  - id: lagos-old-town
    name: Lagos Old Town
    localName: Centro Histórico
    category: neighbourhoods
    kind: street
    lat: 37.1025
    lon: -8.6728
    wide: true
    address: Around Praça Gil Eanes
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Lagos was the capital of the Algarve until the earthquake of 1755 wrecked it, and the low
      white town that grew back inside the walls is made for strolling. Patterned cobbles link a
      handful of small squares, with tiled house fronts, pottery shops and large murals along the
      way. The main lanes are given over to restaurants; two streets uphill, it is all geraniums
      and sleeping cats.
    highlights:
      - The green-tiled house on Praça Luís de Camões
      - The boyish statue of King Sebastião
    tips:
      - Explore in the morning, before the restaurant tables fill the lanes
  - id: lagos-santo-antonio-church
    name: Church of Santo António and Lagos Museum
    localName: Igreja de Santo António e Museu de Lagos
    category: museums
    kind: church
    lat: 37.0997
    lon: -8.6713
    address: Rua General Alberto da Silveira
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 5
    hours: 'Tu-Su 10:00-13:00,14:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://museu.cm-lagos.pt
    description: >-
      The garrison's small church is lined from end to end with gilded eighteenth-century carving,
      in which cherubs share the space with soldiers, animals and scenes of everyday work. Its
      statue of Saint Anthony held an officer's rank in the local regiment and drew pay. You enter
      through the town museum, a likeable gathering of sacred art, paintings, crafts and
      curiosities assembled by a local collector.
    highlights:
      - The gilded woodwork
      - The painted false vault
    tips:
      - A combined ticket includes the Slave Market Museum
  - id: lagos-slave-market-museum
    name: Slave Market Museum
    localName: Mercado de Escravos
    category: history
    kind: museum
    lat: 37.1006
    lon: -8.6710
    address: Praça do Infante Dom Henrique
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 3
    hours: 'Tu-Su 10:00-13:00,14:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://museu.cm-lagos.pt
    description: >-
      In 1444 more than two hundred captured Africans were landed and divided up at Lagos while
      Henry the Navigator looked on, an early act in the Atlantic slave trade. This arcaded
      building on the traditional site of the market holds a brief exhibition on that history,
      including the discovery in 2009 of over 150 skeletons in a rubbish pit outside the walls.
      Henry's statue sits in the square outside.
    highlights:
      - The chronicler Zurara's account of the first sale
      - Finds from the burial site
    tips:
      - It is only two rooms, so allow time to read
  - id: lagos-ponta-da-bandeira-fort
    name: Ponta da Bandeira Fort
    localName: Forte da Ponta da Bandeira
    category: history
    kind: castle
    lat: 37.0989
    lon: -8.6683
    address: Cais da Solaria
    visitMinutes: 25
    popularity: 2
    paid: true
    stepFree: partial
    description: >-
      A squat, square fort with a drawbridge and a sentry box at each corner has guarded the mouth
      of the river since the late seventeenth century. Within are a few vaulted rooms, a tiny tiled
      chapel to Saint Barbara and a roof terrace overlooking the bay. Opening has been irregular,
      but the outside is most of the attraction, especially with the old town gate just across the
      road.
  - id: lagos-town-walls
    name: Lagos Town Walls
    localName: Muralhas de Lagos
    category: history
    kind: gate
    lat: 37.0992
    lon: -8.6703
    wide: true
    address: Jardim da Constituição
    visitMinutes: 40
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Much of the circuit of walls survives, enlarged in the sixteenth century with angled bastions
      for cannon. The handsomest part faces the sea, where the Gate of São Gonçalo stands between
      two stone towers beside the old governors' castle. From a window here, tradition says, King
      Sebastião addressed his army before leading it to disaster in Morocco in 1578. Gardens follow
      the outside of the landward stretch.
  - id: lagos-municipal-market
    name: Lagos Municipal Market
    localName: Mercado Municipal de Lagos
    category: food
    kind: market
    lat: 37.1040
    lon: -8.6729
    address: Avenida dos Descobrimentos
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: 'Mo-Sa 08:00-14:00'
    stepFree: full
    description: >-
      The ground floor of this 1924 building on the waterfront is all fish, with sardines, bream,
      octopus and long silver scabbardfish laid out on the slabs each morning. Upstairs are Algarve
      oranges, dried figs stuffed with almonds, honey, sea salt and bottles of piri-piri sauce.
      Carry on to the roof for a terrace that looks over the river and the marina to Meia Praia.
    highlights:
      - The fish hall
      - Fig and almond sweets
    tips:
      - Come before 11:00, and not on Monday for fish
      - Farmers hold a Saturday market by the bus station
  - id: lagos-rua-25-de-abril
    name: Rua 25 de Abril
    category: food
    kind: restaurants
    lat: 37.1012
    lon: -8.6720
    wide: true
    address: Old Town
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 12:00-23:00'
    evening: true
    stepFree: partial
    description: >-
      Tables run almost unbroken down this pedestrian street and its continuation, Rua Silva Lopes,
      on summer evenings. Menus come in five languages and quality varies, but it is the simplest
      place to try the Algarve's cooking: clams with garlic and coriander, charcoal-grilled fish,
      or a cataplana, the seafood stew that is brought to the table sealed in a copper pan. Finish
      with a sticky Dom Rodrigo sweet.
    highlights:
      - A cataplana for two
      - Grilled sardines in summer
    tips:
      - Bread and olives put on the table are charged for if you eat them
  - id: lagos-old-town-bars
    name: Old Town Bars
    category: nightlife
    kind: bars
    lat: 37.1002
    lon: -8.6730
    wide: true
    address: Rua Cândido dos Reis and Rua Lançarote de Freitas
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '18:30-02:00'
    evening: true
    stepFree: partial
    description: >-
      Surfers and backpackers have given Lagos a far livelier night than its size would suggest.
      The bars are small, close together and often run by Australians or Britons who never went
      home, with long happy hours, live guitar and a couple of roof terraces for a quieter
      cocktail. From June to September the lanes are thronged until closing time; in winter many
      doors stay shut.
    highlights:
      - A rooftop drink at dusk
      - Live music in the small bars
    tips:
      - Things warm up after 22:00
