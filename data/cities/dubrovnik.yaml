id: dubrovnik
name: Dubrovnik
countryCode: HR
lat: 42.6412
lon: 18.1090
timeZone: Europe/Zagreb
summary: A walled merchant city of pale stone and red roofs, standing in the clear water of the southern Adriatic.
signatureId: dubrovnik-city-walls
roomPrices: { backpacker: 70, comfort: 170, luxury: 480 }
districts:
  - { name: Old Town, lat: 42.6408, lon: 18.1095 }
  - { name: Pile, lat: 42.6430, lon: 18.1040 }
  - { name: Ploče, lat: 42.6425, lon: 18.1170 }
  - { name: Lapad, lat: 42.6550, lon: 18.0750 }
  - { name: Gruž, lat: 42.6590, lon: 18.0880 }
  - { name: Babin Kuk, lat: 42.6620, lon: 18.0630 }
attractions:
  - id: dubrovnik-city-walls
    name: Dubrovnik City Walls
    localName: Gradske zidine
    category: history
    kind: castle
    lat: 42.6418
    lon: 18.1071
    address: Entrance by Pile Gate
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 40
    sharedTicket: dubrovnik-walls
    hours: 'Apr-Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-17:30; Nov-Mar Mo-Su 09:00-15:00; Dec 25 off'
    stepFree: none
    website: https://citywallsdubrovnik.hr
    description: >-
      The walls run unbroken for almost two kilometres around the Old Town, and you can walk the
      whole circuit, one way, with the sea below on one side and gardens and washing lines on the
      other. The brighter roof tiles show where shells fell in the siege of 1991 to 1992. The
      ticket is expensive and there are many steps, but nothing else here compares.
    highlights:
      - The view from the Minčeta Tower
      - The seaward stretch facing Lokrum
    tips:
      - Start at opening; there is no shade
      - The Dubrovnik Pass costs about the same and adds museums and buses
      - Tickets are much cheaper in winter
  - id: dubrovnik-stradun
    name: Stradun
    aliases:
      - Placa
    category: neighbourhoods
    kind: street
    lat: 42.6413
    lon: 18.1088
    wide: true
    address: Placa
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The main street follows a filled-in sea channel for three hundred metres from Pile Gate to
      the bell tower, its limestone polished by feet until it looks wet. The matching houses were
      built after the earthquake of 1667. At one end is Onofrio's domed fountain; at the other, the
      Sponza Palace and the church of St Blaise, the city's patron, face each other across a
      square.
    highlights:
      - Onofrio's Great Fountain
      - The arcade of the Sponza Palace
    tips:
      - Fill your bottle at the fountain, and come early or late on cruise-ship days
  - id: dubrovnik-mount-srd-cable-car
    name: Mount Srđ Cable Car
    localName: Dubrovačka žičara
    category: viewpoints
    kind: cablecar
    lat: 42.6430
    lon: 18.1117
    address: Ulica kralja Petra Krešimira IV
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 30
    hours: 'Apr,Oct Mo-Su 09:00-20:00; May-Sep Mo-Su 09:00-22:00; Mar,Nov Mo-Su 09:00-17:00'
    stepFree: partial
    website: https://www.dubrovnikcablecar.com
    description: >-
      In under four minutes the cable car rises to the bare ridge about four hundred metres above
      the town, from which the walls, Lokrum and the Elaphiti islands are laid out like a map. The
      Napoleonic fort on top was held by a handful of defenders in December 1991 and now houses a
      museum of that war. A stony zigzag path is the free alternative.
    highlights:
      - The Old Town from directly above
      - Sunset over the Elaphiti islands
    tips:
      - It stops in strong wind and usually for the winter; bus 17 goes most of the way
  - id: dubrovnik-rectors-palace
    name: Rector's Palace
    localName: Knežev dvor
    category: museums
    kind: palace
    lat: 42.6403
    lon: 18.1108
    address: Pred Dvorom 3
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 15
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Tu-Su 09:00-16:00; Jan 01,Feb 03,Dec 25 off'
    stepFree: partial
    website: https://www.dumus.hr
    description: >-
      The Republic of Ragusa so distrusted power that its rector served for one month and could
      leave this building only on official business. Behind a porch with finely carved capitals are
      an arcaded courtyard, prison cells and state rooms furnished with portraits, sedan chairs and
      iron-bound chests. An inscription by the council chamber tells members to forget private
      affairs and attend to public ones.
    highlights:
      - The courtyard staircase
      - The carved capitals of the porch
    tips:
      - Included in the Dubrovnik Pass; concerts are held in the courtyard
    wikidata: Q2497590
  - id: dubrovnik-fort-lovrijenac
    name: Fort Lovrijenac
    localName: Tvrđava Lovrijenac
    category: history
    kind: castle
    lat: 42.6407
    lon: 18.1044
    address: Ulica od Tabakarije 29
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 15
    sharedTicket: dubrovnik-walls
    hours: 'Apr-Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-17:30; Nov-Mar Mo-Su 09:00-15:00; Dec 25 off'
    stepFree: none
    website: https://citywallsdubrovnik.hr
    description: >-
      This triangular fort stands on a rock 37 metres high just west of the town. Its seaward walls
      are up to twelve metres thick, while the side facing the city was left thin, in case a
      commander ever rebelled. The inside is empty, and serves as a stage for Hamlet in summer.
      Climb the steps for the best view of the city walls rising from the sea.
    highlights:
      - The walls seen across the cove
      - The Latin motto on liberty over the door
    tips:
      - Included in the city walls ticket, so do not pay twice
    wikidata: Q3396134
  - id: dubrovnik-franciscan-monastery
    name: Franciscan Monastery
    localName: Franjevački samostan
    category: architecture
    kind: church
    lat: 42.6418
    lon: 18.1078
    address: Placa 2
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 8
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Mo-Su 09:00-14:00'
    stepFree: partial
    description: >-
      A narrow passage just inside Pile Gate leads to a fourteenth-century cloister of slim double
      columns, with faces and beasts on the capitals and orange trees in the middle. The friars
      opened a pharmacy in 1317 and it is still dispensing. A one-room museum shows its old jars,
      scales and recipe books, and preserves a hole made by a shell in 1991.
    highlights:
      - The cloister capitals
      - The old pharmacy
    tips:
      - The working pharmacy sells rose cream made to the friars' recipe
    wikidata: Q3509032
  - id: dubrovnik-dominican-monastery
    name: Dominican Monastery
    localName: Dominikanski samostan
    category: museums
    kind: church
    lat: 42.6417
    lon: 18.1112
    address: Ulica svetog Dominika 4
    visitMinutes: 35
    popularity: 2
    paid: true
    price: 5
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Mo-Su 09:00-17:00'
    stepFree: none
    description: >-
      Built hard against the walls by the eastern gate, this monastery has a graceful late Gothic
      cloister and far fewer visitors than the Franciscans'. Its museum holds the best of
      Dubrovnik's own Renaissance painting, including an altarpiece in which St Blaise holds a
      model of the city as it was before the earthquake. There is also a Mary Magdalene by Titian.
  - id: dubrovnik-cathedral
    name: Dubrovnik Cathedral
    localName: Katedrala Uznesenja Blažene Djevice Marije
    category: architecture
    kind: church
    lat: 42.6399
    lon: 18.1105
    address: Ulica kneza Damjana Jude 1
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Sa 09:00-17:00; Su 11:30-17:00'
    stepFree: partial
    description: >-
      The earthquake of 1667 destroyed a cathedral that legend says was paid for by Richard the
      Lionheart, and Italian architects designed this domed Baroque replacement. The white interior
      is restrained, with an Assumption from Titian's workshop behind the altar. The treasury is
      the curiosity: a gilded cupboard of a room, stacked with reliquaries that include the skull,
      arm and leg of St Blaise.
    highlights:
      - The enamelled head reliquary of St Blaise
      - The Assumption altarpiece
    tips:
      - The treasury has a small charge
  - id: dubrovnik-lokrum
    name: Lokrum Island
    localName: Lokrum
    category: nature
    kind: park
    lat: 42.6275
    lon: 18.1205
    wide: true
    address: Boats from the Old Port
    visitMinutes: 210
    popularity: 4
    paid: true
    price: 30
    hours: 'May-Oct Mo-Su 09:00-19:00; Apr Mo-Su 10:00-17:00'
    stepFree: partial
    website: https://www.lokrum.hr
    description: >-
      A boat ride of ten or fifteen minutes takes you to a wooded island with no cars or hotels,
      where peacocks wander around a ruined Benedictine monastery. Paths lead to a botanical
      garden, a French fort on the summit and a small salt lake called the Dead Sea. Swimming is
      from flat rocks and ladders. It is the easiest escape from the crowds.
    highlights:
      - Floating in the Dead Sea pool
      - The view from Fort Royal
    tips:
      - The price includes the boat; check the last return, as nobody may stay overnight
  - id: dubrovnik-banje-beach
    name: Banje Beach
    localName: Plaža Banje
    category: beaches
    kind: beach
    lat: 42.6417
    lon: 18.1155
    wide: true
    address: Ulica Frana Supila 10
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Five minutes from Ploče Gate, this pebble beach lets you swim with the old harbour and its
      forts directly in front of you and Lokrum to the left. A beach club occupies about half, with
      costly loungers and music that carries on into the night; the eastern part is free. The water
      is clean and clear, but towel space is gone by late morning in summer.
    highlights:
      - The Old Town seen from the water
      - An early swim before the crowds
    tips:
      - Steps lead down from the road; bring water shoes
  - id: dubrovnik-sveti-jakov-beach
    name: Sveti Jakov Beach
    localName: Plaža Sveti Jakov
    category: beaches
    kind: beach
    lat: 42.6358
    lon: 18.1325
    wide: true
    address: Ulica Vlaha Bukovca
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Walk east from town for about twenty-five minutes along a quiet, shaded road, then go down
      some 160 steps behind the church of St James. The reward is a cove of shingle under cliffs,
      looking back across the water to the walled city. It has one bar and restaurant in season,
      and faces west, so it holds the sun until it sets.
    highlights:
      - Sunset behind the Old Town
      - Clear, deep water for snorkelling
    tips:
      - The cove is shaded early in the morning
  - id: dubrovnik-lapad-beach
    name: Lapad Bay Beach
    localName: Uvala Lapad
    aliases:
      - Sunset Beach
    category: beaches
    kind: beach
    lat: 42.6553
    lon: 18.0700
    wide: true
    address: Šetalište kralja Zvonimira
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The main hotel district has the easiest beach for families, a broad arc of fine gravel at the
      head of a sheltered bay, with lifeguards, showers and no steps. A traffic-free avenue of
      cafés and playgrounds leads down to it. From the north side, a level path continues under
      pines along the shore, past bathing ladders and a bar set in a cave.
    highlights:
      - Calm, shallow water
      - The Nika and Meda Pucića coastal path
    tips:
      - Buses from Pile Gate take about 15 minutes
  - id: dubrovnik-gundulic-square-market
    name: Gundulić Square Market
    localName: Tržnica na Gundulićevoj poljani
    category: food
    kind: market
    lat: 42.6403
    lon: 18.1099
    address: Gundulićeva poljana
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Sa 07:00-13:00'
    stepFree: full
    description: >-
      Each morning striped umbrellas go up around the statue of the poet Ivan Gundulić, in the Old
      Town's only market. A few stalls still carry vegetables from the Konavle valley; the rest
      sell sugared almonds, candied orange peel, lavender and fruit brandies. At noon the pigeons
      gather for their daily bucket of grain. The Baroque Jesuit Stairs rise just to the south.
    highlights:
      - Arancini, which here means candied orange peel
      - The Jesuit Stairs
    tips:
      - Prices are higher than at the market in Gruž
  - id: dubrovnik-gruz-market
    name: Gruž Market
    localName: Tržnica Gruž
    category: food
    kind: market
    lat: 42.6560
    lon: 18.0895
    address: Obala Stjepana Radića
    visitMinutes: 40
    popularity: 2
    paid: false
    hours: 'Mo-Sa 06:30-13:00'
    stepFree: full
    description: >-
      Residents and restaurant cooks shop beside the ferry port, a short bus ride from the walls.
      Stone tables are piled with whatever is in season, including mandarins from the Neretva delta
      in autumn, and the small fish hall sells the night's catch, with mussels and oysters from
      Ston. Saturday is the fullest day. Bakeries along the quay supply the rest of a picnic.
  - id: dubrovnik-buza-cliff-bars
    name: Buža Cliff Bars
    localName: Buža
    category: nightlife
    kind: bars
    lat: 42.6390
    lon: 18.1092
    address: Outside the south wall, off Ulica od Margarite
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mar-Nov Mo-Su 10:00-23:00'
    evening: true
    stepFree: none
    description: >-
      Buža means hole, and that is how you get there: through one of two small doorways in the
      seaward wall, which open on to terraces stuck to the rocks. There is only a railing between
      the tables and the open Adriatic. Drinks are simple and overpriced, and nobody minds at
      sunset. By day people swim from the ledges below. They close in bad weather.
    highlights:
      - Sunset over the open sea
      - The lights of boats passing Lokrum
    tips:
      - Bring cash, and come an hour before sunset for a seat
  - id: dubrovnik-old-port
    name: Old Port
    localName: Stara luka
    category: viewpoints
    kind: harbour
    lat: 42.6406
    lon: 18.1118
    wide: true
    address: Ribarnica
    visitMinutes: 35
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The harbour that once sent merchant ships across the Mediterranean now shelters fishing
      skiffs and excursion boats. Three great arches on the quay belonged to the arsenal, where
      galleys were built. Follow the water around the foot of St John's Fort to the Porporela
      breakwater, where there are benches, a small red beacon and residents taking their daily swim
      off the rocks.
    highlights:
      - The Porporela breakwater
      - The old quarantine buildings across the water
    tips:
      - Boats for Lokrum and Cavtat leave from here
  - id: dubrovnik-war-photo-limited
    name: War Photo Limited
    category: museums
    kind: gallery
    lat: 42.6416
    lon: 18.1087
    address: Antuninska 6
    visitMinutes: 50
    popularity: 2
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Su 10:00-21:00'
    stepFree: none
    website: https://www.warphotoltd.com
    description: >-
      In an alley off Stradun, this two-floor gallery shows the work of leading conflict
      photographers, with changing exhibitions from around the world. A permanent room covers the
      break-up of Yugoslavia, including the shelling of the streets that you have just walked. The
      pictures are large, well captioned and often harrowing. It is a serious hour, and not one for
      young children.
