id: edinburgh
name: Edinburgh
countryCode: GB
lat: 55.9520
lon: -3.1930
timeZone: Europe/London
summary: A castle on a volcanic crag, a medieval Old Town and a Georgian New Town, with hills to climb in the middle of it all.
signatureId: edinburgh-castle
roomPrices: { backpacker: 70, comfort: 165, luxury: 450 }
districts:
  - { name: Old Town, lat: 55.9495, lon: -3.1900 }
  - { name: New Town, lat: 55.9550, lon: -3.1980 }
  - { name: West End, lat: 55.9490, lon: -3.2130 }
  - { name: Stockbridge, lat: 55.9585, lon: -3.2090 }
  - { name: Southside, lat: 55.9420, lon: -3.1830 }
  - { name: Leith, lat: 55.9750, lon: -3.1710 }
attractions:
  - id: edinburgh-castle
    name: Edinburgh Castle
    category: history
    kind: castle
    lat: 55.9487
    lon: -3.2000
    address: Castlehill
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 22
    hours: 'Apr-Sep Mo-Su 09:30-18:00; Oct-Mar Mo-Su 09:30-17:00; Dec 25,Dec 26 off'
    stepFree: partial
    website: https://www.edinburghcastle.scot
    description: >-
      Built on the plug of an extinct volcano, with cliffs on three sides, the castle has been
      besieged more often than any other in Britain. A cobbled road winds up past gun batteries to
      twelfth-century St Margaret's Chapel, the oldest building in the city. Round the top square
      are the Great Hall, the national war memorial and the palace where Mary, Queen of Scots gave
      birth to James VI.
    highlights:
      - The Scottish crown jewels
      - The siege gun Mons Meg
      - The One O'Clock Gun, fired daily except Sunday
    tips:
      - Book online, as summer days sell out.
      - The ramparts are windy in every season.
    wikidata: Q212065
  - id: edinburgh-royal-mile
    name: Royal Mile
    category: neighbourhoods
    kind: street
    lat: 55.9502
    lon: -3.1875
    wide: true
    address: Lawnmarket, High Street and Canongate
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The spine of the Old Town runs down a ridge from the castle to Holyrood, changing its name
      several times on the way. Hemmed in by walls, Edinburgh built upwards, and the tall stone
      tenements are split by dozens of steep alleys called closes. The street itself has a great
      many tartan and whisky shops, so duck into these for the hidden courtyards, gardens and
      sudden views.
    highlights:
      - The view down Advocate's Close
      - John Knox House
      - The garden in Dunbar's Close
    tips:
      - Walk downhill from the castle; in August the Fringe makes it very slow going.
  - id: edinburgh-arthurs-seat
    name: Arthur's Seat
    aliases: [Holyrood Park]
    category: nature
    kind: hill
    lat: 55.9441
    lon: -3.1618
    wide: true
    address: Holyrood Park
    visitMinutes: 135
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    website: https://www.historicenvironment.scot
    description: >-
      The remains of a volcano some 340 million years old rise to 251 metres within a mile of the
      Royal Mile, with crags, gorse and small lochs like a piece of the Highlands. The usual path
      from Holyrood takes about 45 minutes and ends in a short rocky scramble. From the top you see
      the whole city, the Firth of Forth and the hills of Fife.
    highlights:
      - The summit view
      - The ruin of St Anthony's Chapel
    tips:
      - Wear shoes with grip, and do not climb in high wind or darkness.
      - The gentlest way up starts at Dunsapie Loch.
  - id: edinburgh-national-museum
    name: National Museum of Scotland
    category: museums
    kind: museum
    lat: 55.9469
    lon: -3.1900
    address: Chambers Street
    visitMinutes: 135
    popularity: 5
    paid: false
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: full
    website: https://www.nms.ac.uk
    description: >-
      Two buildings are joined here. The Victorian one, round a soaring white iron and glass hall,
      has animals, machines, fashion and plenty of buttons for children to press. The modern
      sandstone one tells Scotland's story from the basement upwards, through Pictish stones,
      Jacobite relics and a full-size colliery engine. It is free and very large, which makes it
      the city's best answer to a wet day.
    highlights:
      - The Lewis chess pieces
      - Dolly the sheep
      - The roof terrace facing the castle
    tips:
      - The statue of Greyfriars Bobby is just across the road.
    wikidata: Q1633842
  - id: edinburgh-holyroodhouse
    name: Palace of Holyroodhouse
    aliases: [Holyrood Palace]
    category: history
    kind: palace
    lat: 55.9527
    lon: -3.1723
    address: Canongate
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 22
    hours: 'Apr-Oct Mo,Th-Su 09:30-18:00; Jul-Sep Tu,We 09:30-18:00; Nov-Mar Mo,Th-Su 09:30-16:30; Dec 25,Dec 26 off'
    stepFree: partial
    website: https://www.rct.uk
    description: >-
      The King's official residence in Scotland stands at the foot of the Royal Mile, beneath
      Arthur's Seat. The state apartments were built for Charles II, who never saw them. The older
      tower is more gripping: a winding stair leads to the rooms of Mary, Queen of Scots, where her
      secretary David Rizzio was dragged from supper and stabbed in 1566. The visit ends in the
      roofless medieval abbey.
    highlights:
      - Mary, Queen of Scots' chambers
      - The ruins of Holyrood Abbey
      - The Great Gallery
    tips:
      - It closes for royal visits, usually in late May and around the start of July.
    wikidata: Q505950
  - id: edinburgh-calton-hill
    name: Calton Hill
    category: viewpoints
    kind: monument
    lat: 55.9550
    lon: -3.1827
    wide: true
    address: Regent Road
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Five or ten minutes' climb from the end of Princes Street gives the best view in Edinburgh
      for the least effort, taking in the castle, Arthur's Seat and the Forth. The grassy top is
      scattered with monuments, including an old observatory, a tower to Nelson shaped like a
      telescope, and twelve columns of a copy of the Parthenon, abandoned in 1829 when the money
      ran out.
    highlights:
      - The skyline behind the Dugald Stewart Monument
      - The unfinished National Monument
    tips:
      - Come for sunset, and bring a windproof layer.
  - id: edinburgh-st-giles-cathedral
    name: St Giles' Cathedral
    category: architecture
    kind: church
    lat: 55.9495
    lon: -3.1909
    address: High Street
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Fr 10:00-18:00; Sa 09:00-17:00; Su 13:00-17:00'
    stepFree: partial
    website: https://www.stgilescathedral.org.uk
    description: >-
      The stone crown on the tower of St Giles' has marked the middle of the Royal Mile since about
      1500. John Knox preached the Scottish Reformation here, and Elizabeth II lay at rest in the
      church in 2022. The dark, broad interior is hung with old regimental colours. In one corner
      is the Thistle Chapel of 1911, a tiny room carved all over with heraldry, animals and angels
      playing bagpipes.
    highlights:
      - The Thistle Chapel
      - The Robert Burns window
    tips:
      - A donation is requested; services and events sometimes close it.
  - id: edinburgh-mary-kings-close
    name: The Real Mary King's Close
    category: history
    kind: street
    lat: 55.9499
    lon: -3.1905
    address: "2 Warriston's Close, High Street"
    visitMinutes: 70
    popularity: 3
    paid: true
    price: 26
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: none
    website: https://www.realmarykingsclose.com
    description: >-
      When the Royal Exchange was built in the 1750s, the lower floors of several old alleys were
      kept as its foundations. They survive beneath what is now the City Chambers, with their
      doorways, cowshed and cramped rooms. Costumed guides lead hour-long tours, describing
      tenement life and the plague of 1645. There are some jokes and a ghost story, but it is based
      on the records of people who lived here.
    highlights:
      - The steep close itself
      - Annie's room, heaped with toys
    tips:
      - Book ahead; under-fives are not admitted, and summer hours are longer.
  - id: edinburgh-national-gallery
    name: Scottish National Gallery
    category: museums
    kind: gallery
    lat: 55.9509
    lon: -3.1957
    address: The Mound
    visitMinutes: 80
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-17:00; Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.nationalgalleries.org
    description: >-
      William Playfair's Greek temple on the Mound holds a collection small enough to see in one
      visit and of very high quality, with Botticelli, Raphael, Titian, Velázquez, Vermeer and the
      Impressionists. The lower galleries, opened in 2023 with windows on to Princes Street
      Gardens, are devoted to Scottish art, including the Glasgow Boys and the Colourists, who will
      be a discovery for many visitors.
    highlights:
      - Raeburn's Skating Minister
      - Landseer's The Monarch of the Glen
      - Velázquez's Old Woman Cooking Eggs
    tips:
      - The entrance from East Princes Street Gardens leads straight to the Scottish rooms.
    wikidata: Q942713
  - id: edinburgh-princes-street-gardens
    name: Princes Street Gardens
    category: nature
    kind: garden
    lat: 55.9505
    lon: -3.1995
    wide: true
    address: Princes Street
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: 'Apr-Sep Mo-Su 07:00-20:00; Oct-Mar Mo-Su 07:00-18:00'
    stepFree: partial
    description: >-
      The valley between the Old and New Towns was once the Nor Loch, a foul stretch of water
      drained by the 1820s. It is now a sunken park of lawns and benches directly under the castle
      cliff, with the railway hidden at the bottom. The turquoise and gold Ross Fountain stands at
      the western end, and the blackened Gothic spire of the monument to Walter Scott at the
      eastern.
    highlights:
      - The castle above the Ross Fountain
      - The Scott Monument
      - The floral clock in summer
    tips:
      - The Christmas market takes over the east gardens from mid-November.
  - id: edinburgh-greyfriars-kirkyard
    name: Greyfriars Kirkyard
    aliases: [Greyfriars Bobby]
    category: history
    kind: cemetery
    lat: 55.9467
    lon: -3.1923
    address: '26A Candlemaker Row'
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Edinburgh has buried its dead here since the 1560s, under monuments carved with skulls and
      dancing skeletons, some built against the backs of houses. Iron cages over a few graves were
      meant to stop body snatchers. The National Covenant was signed in the church in 1638. Most
      visitors come for Bobby, the terrier said to have guarded his master's grave for fourteen
      years, or to find names echoed in Harry Potter.
    highlights:
      - Bobby's headstone
      - The Mackenzie mausoleum
      - Thomas Riddell's grave
    tips:
      - Keep to the paths, and do not rub the nose of the statue outside.
  - id: edinburgh-grassmarket
    name: Grassmarket and Victoria Street
    aliases: [Grassmarket]
    category: nightlife
    kind: bars
    lat: 55.9475
    lon: -3.1961
    wide: true
    address: Grassmarket
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Cattle were sold and criminals hanged in this long square below the castle, and pubs such as
      the Last Drop and Maggie Dickson's trade on the memory. They now line the whole north side,
      several with live folk music. Victoria Street curves uphill from one corner in a row of
      brightly painted shopfronts. For a later, louder and younger night, carry on east into the
      Cowgate.
    highlights:
      - The curve of Victoria Street
      - The floodlit castle from the Vennel steps
    tips:
      - Stag and hen parties fill it on Saturday; weeknights are easier.
    wikidata: Q1543570
  - id: edinburgh-dean-village
    name: Dean Village
    category: neighbourhoods
    kind: bridge
    lat: 55.9523
    lon: -3.2180
    wide: true
    address: Dean Path
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Ten minutes from Princes Street, a cobbled lane drops into a wooded gorge where mills ground
      the city's flour for eight hundred years. The granaries and workers' housing are now flats,
      grouped round an old stone bridge over the Water of Leith. There are no shops or cafés.
      Follow the riverside path downstream, under Thomas Telford's high Dean Bridge and past a
      classical well house, to reach Stockbridge.
    highlights:
      - Well Court from the iron footbridge
      - St Bernard's Well
    tips:
      - The courtyards are private; the path can be muddy or diverted.
  - id: edinburgh-royal-yacht-britannia
    name: Royal Yacht Britannia
    category: history
    kind: boat
    lat: 55.9822
    lon: -3.1773
    address: Ocean Drive, Leith
    visitMinutes: 110
    popularity: 4
    paid: true
    price: 21
    hours: 'Apr-Oct Mo-Su 09:30-18:00; Nov-Mar Mo-Su 10:00-17:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.royalyachtbritannia.co.uk
    description: >-
      Launched on Clydebank in 1953, Britannia carried Elizabeth II more than a million miles
      before retiring to Leith. An audio tour covers five decks, from the bridge to the spotless
      engine room. The surprise is how modest the royal quarters are, with single beds and chintz
      sofas, like a 1950s country house. The crew's stacked bunks and the enormous laundry show
      what it took to run.
    highlights:
      - The Queen's bedroom
      - The State Dining Room
      - Tea on the royal deck
    tips:
      - Take the tram to Ocean Terminal; last entry is well before closing.
  - id: edinburgh-the-shore
    name: The Shore, Leith
    category: food
    kind: restaurants
    lat: 55.9760
    lon: -3.1697
    wide: true
    address: The Shore, Leith
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 12:00-23:00'
    stepFree: partial
    description: >-
      Leith was Edinburgh's port and, until 1920, a separate town. The cobbled quay where the river
      meets the docks fell on hard times, then became the best place in the city to eat. Old
      warehouses and merchants' houses now hold seafood bistros, bakeries, snug pubs and more than
      one Michelin-starred dining room. Order oysters, langoustines or Cullen skink, a thick soup
      of smoked haddock and potato.
    highlights:
      - Scottish shellfish
      - The waterfront reflected at dusk
    tips:
      - The tram stops at The Shore; book for weekend dinners.
  - id: edinburgh-stockbridge-market
    name: Stockbridge Market
    category: food
    kind: market
    lat: 55.9576
    lon: -3.2085
    address: Saunders Street
    visitMinutes: 50
    popularity: 2
    paid: false
    hours: 'Su 10:00-16:00'
    stepFree: partial
    website: https://www.stockbridgemarket.com
    description: >-
      On Sundays a few dozen stalls squeeze under the trees beside the Water of Leith, selling
      Scottish cheese, bread, venison and fudge, along with paella and dumplings to eat on the
      spot. It is small, and best treated as the start of a wander through Stockbridge, a well-off
      Georgian quarter of delicatessens and charity bookshops. Circus Lane, a much-photographed
      curve of flowery mews, is just round the corner.
  - id: edinburgh-royal-botanic-garden
    name: Royal Botanic Garden Edinburgh
    category: nature
    kind: garden
    lat: 55.9650
    lon: -3.2090
    wide: true
    address: Arboretum Place
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mar-Sep Mo-Su 10:00-18:00; Feb,Oct Mo-Su 10:00-17:00; Nov-Jan Mo-Su 10:00-16:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.rbge.org.uk
    description: >-
      Begun in 1670 as a plot of medicinal herbs, the Botanics now cover 28 hectares a mile north
      of the centre. Scottish plant hunters gave the garden an outstanding collection from China
      and the Himalayas, and the rhododendrons are spectacular in April and May. There is also a
      large rock garden and a grove of redwoods. The lawn by Inverleith House has a full view of
      the Old Town skyline.
    highlights:
      - The rock garden
      - The Chinese Hillside
      - The giant beech hedge
    tips:
      - The glasshouses are under long restoration and charge when open, so check first.
